import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { fontFamilies, textPresets } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const INPUT_WIDTH = 60;

interface StepperRowProps {
  title: string;
  hint?: string;
  /** The text as typed, so that the form can validate it. Only the buttons clamp it. */
  value: string;
  onChangeText: (value: string) => void;
  onBlur?: () => void;
  min: number;
  max: number;
  step?: number;
  decrementLabel: string;
  incrementLabel: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function StepperRow({
  title,
  hint,
  value,
  onChangeText,
  onBlur,
  min,
  max,
  step = 1,
  decrementLabel,
  incrementLabel,
  error,
  ref,
}: StepperRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, maxScale } = textPresets.heading;
  const numericValue = Number.parseInt(value, 10);
  const validBorderColor = isFocused ? colors.brandFill : 'transparent';

  function stepValue(delta: number): void {
    onChangeText(String(Number.isNaN(numericValue) ? min : clamp(numericValue + delta, min, max)));
  }

  return (
    <View className="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="max-w-full grow" style={{ flexBasis: 88 * fontScale }}>
          <Text weight="medium">{title}</Text>
          {hint !== undefined && (
            <Text preset="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-0.5">
          <IconButton
            icon="minus"
            variant="neutral"
            label={decrementLabel}
            disabled={numericValue <= min}
            onPress={() => stepValue(-step)}
          />
          <TextInput
            ref={ref}
            aria-label={title}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            cursorColor={colors.brand}
            maxFontSizeMultiplier={maxScale}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            className="min-h-11 rounded-tile border-2 p-0 outline-none"
            style={{
              width: INPUT_WIDTH * clamp(fontScale, 1, maxScale),
              borderColor: error ? colors.danger : validBorderColor,
              color: colors.foreground,
              fontFamily: fontFamilies.bold,
              fontSize,
              textAlign: 'center',
            }}
          />
          <IconButton
            icon="plus"
            variant="neutral"
            label={incrementLabel}
            disabled={numericValue >= max}
            onPress={() => stepValue(step)}
          />
        </View>
      </View>
      <InlineError message={error} className="pt-2" />
    </View>
  );
}
