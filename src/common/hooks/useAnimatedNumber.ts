import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { easeOut } from '../theme/motion';

interface AnimationOptions {
  durationMs: number;
  initialValue?: number;
  linear?: boolean;
}

/** Follows `target` on the UI thread. Under Reduce Motion, `withTiming` jumps to it. */
export function useAnimatedNumber(
  target: number,
  { durationMs, initialValue = target, linear = false }: AnimationOptions,
): SharedValue<number> {
  const animatedValue = useSharedValue(initialValue);

  useEffect(() => {
    const easing = linear ? Easing.linear : easeOut;
    animatedValue.set(withTiming(target, { duration: durationMs, easing }));
  }, [animatedValue, target, durationMs, linear]);

  return animatedValue;
}
