import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../../common/ui';

const PULSE_SCALE = 1.06;

/** Pulses once each time `trigger` changes to a value above 0. */
export function Pulse({
  trigger,
  children,
}: {
  trigger: number;
  children: ReactNode;
}): ReactElement {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (trigger === 0) return;
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: durationsMs.press }),
        withTiming(1, { duration: durationsMs.control }),
      ),
    );
  }, [scale, trigger]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
