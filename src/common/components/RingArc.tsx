import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { createCirclePath } from './ringGeometry';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingArcProps {
  radius: number;
  progress: SharedValue<number>;
  stroke: string;
  strokeWidth: number;
  opacity?: number;
}

export function RingArc({
  radius,
  progress,
  stroke,
  strokeWidth,
  opacity = 1,
}: RingArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // The round caps would draw a dot at zero progress.
    strokeOpacity: progress.get() > 0 ? opacity : 0,
  }));

  return (
    <AnimatedPath
      d={createCirclePath(radius)}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference * 2]}
      animatedProps={animatedProps}
    />
  );
}
