import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, Ring, Text } from '../../../common/ui';
import { useBlockerCapabilities } from '../../hooks/blockingSetup';
import { BANK_CAP_MINUTES } from '../../lib/limits';
import { AppGridArt } from '../art/AppGridArt';
import { MissionCardsArt } from '../art/MissionCardsArt';

export const INTRO_CARD_IDS = ['lock', 'earn', 'spend'] as const;
type IntroCardId = (typeof INTRO_CARD_IDS)[number];

const EXAMPLE_BALANCE = 30;
const FULL_SCALE_HEIGHT = 620;

interface IntroCardProps {
  id: IntroCardId;
  height: number;
  isCurrent: boolean;
}

function IntroArt({ id, scale }: { id: IntroCardId; scale: number }): ReactElement {
  const { t } = useTranslation();
  if (id === 'lock') return <AppGridArt size={208 * scale} />;
  if (id === 'earn') return <MissionCardsArt size={316 * scale} />;
  return (
    <Ring size={260 * scale} progress={EXAMPLE_BALANCE / BANK_CAP_MINUTES} gradient="locked">
      <Text preset={scale < 0.8 ? 'numeralSmall' : 'numeral'} color="onGradient">
        {EXAMPLE_BALANCE}
      </Text>
      <Text
        preset={scale < 0.8 ? 'footnote' : 'subhead'}
        color="onGradientMuted"
        maxFontSizeMultiplier={1}
      >
        {t('home.inTheBank')}
      </Text>
    </Ring>
  );
}

export function IntroCard({ id, height, isCurrent }: IntroCardProps): ReactElement {
  const { t } = useTranslation();
  const { accessKind } = useBlockerCapabilities();
  const scale = Math.min(1, height / FULL_SCALE_HEIGHT);
  const isCompact = scale < 0.8;

  return (
    <ScrollView aria-hidden={!isCurrent} contentContainerClassName="px-7 pb-2">
      <View
        aria-hidden
        className="items-center justify-center"
        style={{ height: height * (isCompact ? 0.47 : 0.6) }}
      >
        <IntroArt id={id} scale={scale} />
      </View>
      <Text heading preset={isCompact ? 'stat' : 'display'} color="onGradient">
        {t(`onboarding.cards.${id}.title`)}
      </Text>
      <Text preset={isCompact ? 'body' : 'lead'} color="onGradientMuted" className="mt-3">
        {t(`onboarding.cards.${id}.message`)}
      </Text>
      {id === 'spend' && (
        <View className="mt-4 flex-row items-center gap-3 rounded-[18px] bg-on-gradient-shade px-3.5 py-3">
          <Icon name="shield-lock" color="onGradient" />
          <Text preset="caption" color="onGradient" className="flex-1">
            {t(`onboarding.promptReason.${accessKind}`)}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}
