import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '../../../common/ui';
import { useFinishOnboarding } from '../../hooks/onboarding';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MissionCardsArt } from '../art/MissionCardsArt';

/** iOS can fail to present a modal during the transition to Home. */
const PRESENTATION_DELAY_MS = 600;

export function TemplatesOffer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const finishOnboarding = useFinishOnboarding();
  const [answer, setAnswer] = useState<'browse' | 'notNow' | null>(null);
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDue(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handleHidden(): void {
    finishOnboarding.run();
    if (answer === 'browse') navigation.navigate('Templates');
  }

  return (
    <Sheet
      visible={isDue && answer === null}
      label={t('onboarding.templatesTitle')}
      onClose={() => setAnswer('notNow')}
      onHidden={handleHidden}
    >
      <View className="items-center px-3 pt-2">
        <MissionCardsArt size={220} />
        <Text heading preset="heading" className="mt-5 text-center">
          {t('onboarding.templatesTitle')}
        </Text>
        <Text color="muted" className="mt-2 text-center">
          {t('onboarding.templatesMessage')}
        </Text>
      </View>
      <View className="mt-5 gap-3 px-1">
        <Button label={t('missions.browseTemplates')} onPress={() => setAnswer('browse')} />
        <Button label={t('common.notNow')} variant="text" onPress={() => setAnswer('notNow')} />
      </View>
    </Sheet>
  );
}
