import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen, SegmentedControl } from '../../common/ui';
import { ChartArt } from '../components/art/ChartArt';
import { EarnMinutesButton } from '../components/general/EarnMinutesButton';
import { TabHeader } from '../components/general/headers';
import { QueryStatus } from '../components/general/QueryStatus';
import { ChartCard } from '../components/stats/ChartCard';
import { SessionList } from '../components/stats/SessionList';
import { StatTiles } from '../components/stats/StatTiles';
import { useStats } from '../hooks/queries';
import { STATS_RANGES, sumDayStats, type StatsRange } from '../lib/stats';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<StatsRange>(7);
  const query = useStats(range);
  const header = <TabHeader title={t('common.tabs.Stats')} />;

  if (!query.data?.hasHistory) {
    return (
      <Screen header={header}>
        <QueryStatus query={query} />
        {query.data && (
          <EmptyState
            className="grow"
            art={<ChartArt />}
            title={t('stats.emptyTitle')}
            message={t('stats.emptyMessage')}
          >
            <EarnMinutesButton />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { days } = query.data;
  const summary = (
    <View className="gap-2.5">
      <QueryStatus query={query} />
      <SegmentedControl
        label={t('stats.rangeLabel')}
        options={STATS_RANGES.map((count) => ({
          value: count,
          label: t('stats.range', { count }),
        }))}
        value={range}
        onChange={setRange}
      />
      <ChartCard key={days.length} days={days} />
      <StatTiles missionCount={sumDayStats(days).missionCount} />
    </View>
  );

  return (
    <Screen header={header} scrollable={false} padded={false}>
      <SessionList header={summary} />
    </Screen>
  );
}
