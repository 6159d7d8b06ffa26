import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { Text, type TextProps } from './Text';
import { durationsMs, easeOut } from '../theme/motion';

interface CountUpTextProps extends Omit<TextProps, 'children'> {
  value: number;
}

/** Uses the default duration and easing of `Ring`, so that both finish together. */
export function CountUpText({ value, ...textProps }: CountUpTextProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(value);
  const latestValue = useRef(value);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === value) return undefined;
    let startTimeMs: number | undefined;

    function renderFrame(timeMs: number): void {
      startTimeMs ??= timeMs;
      const fraction = Math.min((timeMs - startTimeMs) / durationsMs.fill, 1);
      latestValue.current = Math.round(startValue + (value - startValue) * easeOut(fraction));
      setDisplayedValue(latestValue.current);
      if (latestValue.current !== value) frameId = requestAnimationFrame(renderFrame);
    }

    let frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [value, isMotionReduced]);

  return (
    <Text preset="numeral" tabular {...textProps}>
      {isMotionReduced ? value : displayedValue}
    </Text>
  );
}
