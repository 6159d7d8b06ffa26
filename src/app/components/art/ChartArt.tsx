import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, shadows } from '../../../common/ui';

const BAR_HEIGHTS = [30, 48, 40, 68, 88];
const SECONDARY_BAR_RATIO = 0.6;

export function ChartArt(): ReactElement {
  return (
    <Card
      aria-hidden
      className="-rotate-3 flex-row items-end gap-3 px-6 pt-6"
      style={{ boxShadow: shadows.control }}
    >
      {BAR_HEIGHTS.map((height) => (
        <View key={height} className="flex-row items-end gap-0.5">
          <View className="w-3 rounded bg-chart-primary" style={{ height }} />
          <View
            className="w-3 rounded bg-chart-secondary"
            style={{ height: height * SECONDARY_BAR_RATIO }}
          />
        </View>
      ))}
    </Card>
  );
}
