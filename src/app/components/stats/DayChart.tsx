import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChartBars } from './ChartBars';
import { Text } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import { calculateAxisTicks, type DayStats } from '../../lib/stats';

const PLOT_HEIGHT = 128;
const DAYS_IN_WEEK = 7;
const LABEL_WIDTH = 56;

interface DayChartProps {
  days: DayStats[];
  selectedDay: DayStats | undefined;
  onSelectDay: (day: DayStats | undefined) => void;
}

function AxisText({ text }: { text: string }): ReactElement {
  return (
    <Text preset="footnote" color="muted" maxFontSizeMultiplier={1.15} numberOfLines={1}>
      {text}
    </Text>
  );
}

function DayLabels({ days, width }: { days: DayStats[]; width: number }): ReactElement {
  const { formatWeekday, formatShortDate } = useFormatter();
  const isWeek = days.length <= DAYS_IN_WEEK;

  return (
    <View aria-hidden className="mt-1.5 h-[18px]">
      {days.map(({ dayStart }, index) => {
        // A month labels one day a week, inset so that no label overflows the card.
        if (!isWeek && index % DAYS_IN_WEEK !== 4) return null;
        const left = ((index + 0.5) * width) / days.length - LABEL_WIDTH / 2;
        return (
          <View
            key={dayStart}
            className="absolute items-center"
            style={{ left, width: LABEL_WIDTH }}
          >
            <AxisText text={isWeek ? formatWeekday(dayStart) : formatShortDate(dayStart)} />
          </View>
        );
      })}
    </View>
  );
}

export function DayChart({ days, selectedDay, onSelectDay }: DayChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes, formatWeekdayAndDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const ticks = calculateAxisTicks(
    Math.max(...days.flatMap((day) => [day.earnedMinutes, day.spentMinutes])),
  );

  return (
    <View className="mt-5 flex-row">
      <View
        aria-hidden
        className="-mt-2 w-7 flex-col-reverse justify-between"
        style={{ height: PLOT_HEIGHT + 16 }}
      >
        {ticks.map((tick) => (
          <AxisText key={tick} text={String(tick)} />
        ))}
      </View>
      <View
        testID="day-chart"
        className="flex-1"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ height: PLOT_HEIGHT }}>
          <View className="absolute inset-0 justify-between">
            {ticks.map((tick) => (
              <View key={tick} className="h-px bg-border" />
            ))}
          </View>
          <View className="flex-1 flex-row">
            {days.map((day) => (
              <Pressable
                key={day.dayStart}
                role="button"
                aria-label={t('stats.daySummary', {
                  day: formatWeekdayAndDate(day.dayStart),
                  earned: formatMinutes(day.earnedMinutes),
                  spent: formatMinutes(day.spentMinutes),
                })}
                onPress={() => onSelectDay(day === selectedDay ? undefined : day)}
                className={`-mt-1.5 flex-1 rounded-t-lg ${day === selectedDay ? 'bg-brand-tint' : 'bg-transparent'}`}
              />
            ))}
          </View>
          <View aria-hidden className="pointer-events-none absolute inset-0">
            {width > 0 && (
              <ChartBars days={days} maxMinutes={ticks[2]} width={width} height={PLOT_HEIGHT} />
            )}
          </View>
        </View>
        <DayLabels days={days} width={width} />
      </View>
    </View>
  );
}
