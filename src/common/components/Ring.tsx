import { useId, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { clamp, useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AnimatedPath, RingArc } from './RingArc';
import { createTickPaths } from './ringGeometry';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import { gradients, type GradientName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const GLOW_WIDTH = 5;
const TICK_GAP = 8;

interface RingProps {
  /** The outer diameter of the track. */
  size: number;
  /** From 0 to 1. */
  progress: number;
  gradient: GradientName;
  /** Spoken in place of the children. Omit it when a child is a control. */
  label?: string;
  children?: ReactNode;
  durationMs?: number;
  linear?: boolean;
  /** Omits the ticks and the glow. */
  plain?: boolean;
}

function RingTicks({
  radius,
  progress,
}: {
  radius: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { colors } = useTheme();
  const tickPaths = useMemo(() => createTickPaths(radius), [radius]);
  const elapsedProps = useAnimatedProps(() => ({
    d: `M0 0${tickPaths.slice(0, Math.ceil(progress.get() * tickPaths.length)).join('')}`,
  }));
  const strokeProps = { fill: 'none', stroke: colors.onGradient, strokeWidth: 1.4 };

  return (
    <>
      <Path {...strokeProps} d={tickPaths.join('')} strokeOpacity={0.22} />
      <AnimatedPath {...strokeProps} animatedProps={elapsedProps} strokeOpacity={0.75} />
    </>
  );
}

export function Ring({
  size,
  progress,
  gradient,
  label,
  children,
  durationMs = durationsMs.fill,
  linear,
  plain = false,
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedProgress = useAnimatedNumber(clamp(progress, 0, 1), {
    durationMs,
    linear,
  });
  const strokeWidth = Math.round(10 + size / 38);
  const radius = (size - strokeWidth) / 2;
  const canvasSize = size + 2 * GLOW_WIDTH;
  const [startColor, endColor] = gradients[gradient].ring;
  const arcProps = { radius, progress: animatedProgress, stroke: `url(#${gradientId})` };
  const labelProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : undefined;

  return (
    <View
      {...labelProps}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute" style={{ top: -GLOW_WIDTH, left: -GLOW_WIDTH }}>
        <Svg
          width={canvasSize}
          height={canvasSize}
          viewBox={`${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`}
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={-radius}
              y1={-radius}
              x2={radius}
              y2={radius}
            >
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Circle r={radius} fill="none" stroke={colors.onGradientTint} strokeWidth={strokeWidth} />
          {!plain && (
            <>
              <RingTicks radius={size / 2 - strokeWidth - TICK_GAP} progress={animatedProgress} />
              <RingArc {...arcProps} strokeWidth={strokeWidth + 2 * GLOW_WIDTH} opacity={0.14} />
            </>
          )}
          <RingArc {...arcProps} strokeWidth={strokeWidth} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
