import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GradientFill } from './GradientFill';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import type { GradientName } from '../theme/tokens';

interface GradientProps extends ViewProps {
  name: GradientName;
}

export function Gradient({
  name,
  className = '',
  children,
  ...viewProps
}: GradientProps): ReactElement {
  return (
    <View {...viewProps} className={`overflow-hidden ${className}`}>
      <GradientFill name={name} />
      {children}
    </View>
  );
}

function FadeInFill({ name }: { name: GradientName }): ReactElement {
  const opacity = useAnimatedNumber(1, { durationMs: durationsMs.crossFade, initialValue: 0 });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <GradientFill name={name} />
    </Animated.View>
  );
}

export function CrossFadeGradient({ name, children, ...viewProps }: GradientProps): ReactElement {
  const [names, setNames] = useState({ previous: name, current: name });
  if (names.current !== name) setNames({ previous: names.current, current: name });

  return (
    <Gradient {...viewProps} name={names.previous}>
      {names.previous !== name && <FadeInFill key={name} name={name} />}
      {children}
    </Gradient>
  );
}
