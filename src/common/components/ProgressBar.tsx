import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  /** Spoken in place of the percentage. */
  valueText?: string;
  color?: ColorName;
  durationMs?: number;
  linear?: boolean;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  valueText,
  color = 'brandFill',
  durationMs = durationsMs.fill,
  linear,
  className = '',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clamp(progress, 0, 1) * 100;
  const animatedPercent = useAnimatedNumber(percent, { durationMs, linear });
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  const trackClassName = color === 'onGradient' ? 'bg-on-gradient-tint' : 'bg-surface-tint';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={valueText}
      className={`h-2 overflow-hidden rounded-full ${trackClassName} ${className}`}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}
