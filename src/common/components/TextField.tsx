import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { fontFamilies, textPresets } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  counter?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  counter,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brandFill : colors.surface;

  return (
    <View>
      <Text preset="label" color="muted" className="px-1.5 pb-2.5 pt-4">
        {label}
      </Text>
      <View
        className="flex-row items-center rounded-card border-2 bg-surface"
        style={{ borderColor: error ? colors.danger : validBorderColor }}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={textPresets.lead.maxScale}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-[52px] min-w-0 flex-1 px-3.5 py-2 outline-none"
          style={{
            color: colors.foreground,
            fontFamily: fontFamilies.medium,
            fontSize: textPresets.lead.fontSize,
          }}
        />
        {counter !== undefined && (
          <Text preset="caption" color={error ? 'danger' : 'muted'} tabular className="pr-3.5">
            {counter}
          </Text>
        )}
      </View>
      <InlineError message={error} className="px-1.5 pt-2" />
    </View>
  );
}
