import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';

import { useTheme } from '../../../common/ui';
import type { DayStats } from '../../lib/stats';

const MAX_BAR_WIDTH = 13;
const BAR_TO_COLUMN_RATIO = 0.36;
/** Slightly over half a bar, which leaves a gap within each pair. */
const BAR_OFFSET_RATIO = 0.57;
const MAX_CORNER_RADIUS = 4;

interface ChartBarsProps {
  days: DayStats[];
  maxMinutes: number;
  width: number;
  height: number;
}

/** Victory supplies `d`. Its own path adds accessibility props that react-native-svg rejects. */
function BarPath({ d, fill }: { d?: string; fill: string }): ReactElement {
  return <Path d={d} fill={fill} />;
}

export const ChartBars = memo(function ChartBars({
  days,
  maxMinutes,
  width,
  height,
}: ChartBarsProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_TO_COLUMN_RATIO);
  const offset = (barWidth * BAR_OFFSET_RATIO) / columnWidth;
  const series = [
    { field: 'earnedMinutes', offset: -offset, fill: colors.chartPrimary },
    { field: 'spentMinutes', offset, fill: colors.chartSecondary },
  ] as const;

  return (
    <Svg width={width} height={height}>
      {series.map(({ field, offset: seriesOffset, fill }) => (
        <VictoryBar
          key={field}
          standalone={false}
          width={width}
          height={height}
          padding={0}
          domain={{ x: [-0.5, days.length - 0.5], y: [0, maxMinutes] }}
          data={days
            .map((day, index) => ({ x: index + seriesOffset, y: day[field] }))
            .filter(({ y }) => y > 0)}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(MAX_CORNER_RADIUS, barWidth / 2) }}
          dataComponent={<Bar pathComponent={<BarPath fill={fill} />} />}
        />
      ))}
    </Svg>
  );
});
