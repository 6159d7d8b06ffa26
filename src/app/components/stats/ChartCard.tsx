import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DayChart } from './DayChart';
import { Card, IconButton, Text } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import { sumDayStats, type DayStats } from '../../lib/stats';

const MIN_WIDTH_FOR_LARGE_TOTALS = 380;

function SeriesTotal({
  label,
  value,
  swatchClassName,
}: {
  label: string;
  value: string;
  swatchClassName: string;
}): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_TOTALS;
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">
        <View className={`h-[9px] w-[9px] rounded-[3px] ${swatchClassName}`} />
        <Text preset="caption" color="muted">
          {label}
        </Text>
      </View>
      <Text preset={isWide ? 'stat' : 'heading'}>{value}</Text>
    </View>
  );
}

export function ChartCard({ days }: { days: DayStats[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes, formatWeekdayAndDate } = useFormatter();
  const [selectedDayStart, setSelectedDayStart] = useState<number>();
  const selectedIndex = days.findIndex((day) => day.dayStart === selectedDayStart);
  const selectedDay = days[selectedIndex];
  const totals = selectedDay ?? sumDayStats(days);
  const figures = {
    earned: formatMinutes(totals.earnedMinutes),
    spent: formatMinutes(totals.spentMinutes),
  };
  const dayLabel = selectedDay && formatWeekdayAndDate(selectedDay.dayStart);
  const selectDay = (day: DayStats | undefined): void => setSelectedDayStart(day?.dayStart);

  return (
    <Card padded={false} className="px-4 pt-4">
      <View
        accessible
        role="img"
        aria-label={
          dayLabel
            ? t('stats.daySummary', { day: dayLabel, ...figures })
            : t('stats.chartSummary', { count: days.length, ...figures })
        }
        className="flex-row gap-2"
      >
        <SeriesTotal
          label={t('stats.earned')}
          value={figures.earned}
          swatchClassName="bg-chart-primary"
        />
        <SeriesTotal
          label={t('stats.spent')}
          value={figures.spent}
          swatchClassName="bg-chart-secondary"
        />
      </View>
      <DayChart days={days} selectedDay={selectedDay} onSelectDay={selectDay} />
      {/* A column of a month is too narrow to tap exactly, so these buttons step through the days. */}
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('stats.previousDay')}
          disabled={selectedIndex === 0}
          onPress={() => selectDay(selectedDay ? days[selectedIndex - 1] : days.at(-1))}
        />
        <Text
          preset="caption"
          weight="medium"
          color={selectedDay ? 'foreground' : 'muted'}
          className="flex-1 text-center"
        >
          {dayLabel
            ? `${dayLabel} · ${t('stats.missionCount', { count: totals.missionCount })}`
            : t('stats.lastDays', { count: days.length })}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('stats.nextDay')}
          disabled={!selectedDay}
          onPress={() => selectDay(days[selectedIndex + 1])}
        />
      </View>
    </Card>
  );
}
