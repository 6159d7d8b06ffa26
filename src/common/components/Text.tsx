import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { fontFamilies, textPresets, type FontWeight, type TextPreset } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  weight?: FontWeight;
  color?: ColorName;
  /** Gives all digits the same width, for numbers that change. */
  tabular?: boolean;
  heading?: boolean;
}

const IsNestedContext = createContext(false);

/** A nested `Text` inherits whatever it does not set. `className` is for layout and alignment. */
export function Text({
  preset,
  weight,
  color,
  tabular = false,
  heading = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const { weight: presetWeight, maxScale, ...metrics } = textPresets[preset ?? 'body'];
  const appliesPreset = !isNested || preset !== undefined;

  return (
    <IsNestedContext value>
      <NativeText
        role={heading ? 'heading' : undefined}
        maxFontSizeMultiplier={appliesPreset ? maxScale : undefined}
        {...textProps}
        style={[
          appliesPreset && { ...metrics, fontFamily: fontFamilies[presetWeight] },
          weight && { fontFamily: fontFamilies[weight] },
          (!isNested || color !== undefined) && { color: colors[color ?? 'foreground'] },
          tabular && { fontVariant: ['tabular-nums'] },
          // Negative letter spacing would otherwise clip the last glyph on a phone.
          (metrics.letterSpacing ?? 0) <= -1 && { paddingHorizontal: 4 },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
