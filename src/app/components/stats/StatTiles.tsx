import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text, useScreenSize, type IconName, type Tone } from '../../../common/ui';
import { useSnapshot } from '../../hooks/useSnapshot';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

function StatTile({ icon, tone, value, label }: StatTileProps): ReactElement {
  const { isNarrow } = useScreenSize();
  return (
    <Card
      accessible
      padded={false}
      className="min-w-[45%] grow flex-row items-center gap-2.5 p-3.5"
    >
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <View>
        <Text preset="heading">{value}</Text>
        <Text preset="caption" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StatTiles({ missionCount }: { missionCount: number }): ReactElement {
  const { t } = useTranslation();
  const streakDayCount = useSnapshot((snapshot) => snapshot.streakDayCount);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <StatTile
        icon="check"
        tone="success"
        value={String(missionCount)}
        label={t('stats.missionsDone', { count: missionCount })}
      />
      <StatTile
        icon="fire"
        tone="movement"
        value={t('stats.streakDays', { count: streakDayCount })}
        label={t('stats.streak')}
      />
    </View>
  );
}
