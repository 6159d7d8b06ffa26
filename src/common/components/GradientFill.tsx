import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { gradients, type GradientName } from '../theme/tokens';

const TILT_RADIANS = (15 * Math.PI) / 180;

/** Covers its parent. It is measured so that the angle is the same at every aspect ratio. */
export function GradientFill({ name }: { name: GradientName }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);
  const sine = Math.sin(TILT_RADIANS);
  const cosine = Math.cos(TILT_RADIANS);
  const halfLength = (aspectRatio * sine + cosine) / 2;
  const offsetX = (halfLength * sine) / aspectRatio;
  const offsetY = halfLength * cosine;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setAspectRatio(layout.width / layout.height);
  }

  return (
    <LinearGradient
      colors={gradients[name].stops}
      start={{ x: 0.5 - offsetX, y: 0.5 - offsetY }}
      end={{ x: 0.5 + offsetX, y: 0.5 + offsetY }}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    />
  );
}
