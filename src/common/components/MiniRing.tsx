import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RingArc } from './RingArc';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const RADIUS = 7.5;
const STROKE_WIDTH = 4;

interface MiniRingProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  color?: ColorName;
}

export function MiniRing({
  progress,
  size = 20,
  color = 'chartPrimary',
}: MiniRingProps): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedNumber(clamp(progress, 0, 1), {
    durationMs: durationsMs.fill,
  });
  const trackColor = color === 'onGradient' ? colors.onGradientTint : colors.surfaceTint;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Circle r={RADIUS} fill="none" stroke={trackColor} strokeWidth={STROKE_WIDTH} />
        <RingArc
          radius={RADIUS}
          progress={animatedProgress}
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}
