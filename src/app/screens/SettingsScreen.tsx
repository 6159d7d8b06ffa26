import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, SectionLabel, Spinner, Text } from '../../common/ui';
import { StackHeader } from '../components/general/headers';
import { BlockingSection } from '../components/settings/BlockingSection';
import { PlanCard } from '../components/settings/PlanCard';
import { ResetButton } from '../components/settings/ResetButton';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { useExportHistory } from '../hooks/settings';
import { useSnapshot } from '../hooks/useSnapshot';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const exportHistory = useExportHistory();
  const isPremium = useSnapshot((snapshot) => snapshot.isPremium);

  return (
    <Screen header={<StackHeader title={t('settings.title')} />} contentClassName="pt-1">
      <PlanCard />
      <BlockingSection />
      {isPremium && <SubscriptionSection />}
      <SectionLabel label={t('settings.yourData')} />
      <ListGroup>
        <ListRow
          compact
          icon="history"
          tone="body"
          title={t('activity.title')}
          onPress={() => navigation.navigate('Activity')}
        />
        <ListRow
          compact
          icon="export-variant"
          title={t('settings.export')}
          onPress={() => exportHistory.run()}
          trailing={
            exportHistory.isPending && <Spinner size="small" label={t('settings.exporting')} />
          }
        />
      </ListGroup>
      <SectionLabel label={t('settings.about')} />
      <ListGroup>
        <ListRow
          compact
          icon="shield-check"
          tone="success"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          compact
          icon="file-document-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListGroup>
      <ResetButton />
      <Text preset="caption" color="muted" className="mt-3 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
