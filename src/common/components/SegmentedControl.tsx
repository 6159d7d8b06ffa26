import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import { shadows } from '../theme/tokens';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const offsetPercent = useAnimatedNumber(selectedIndex * segmentPercent, {
    durationMs: durationsMs.control,
  });
  const thumbStyle = useAnimatedStyle(() => ({ left: `${offsetPercent.get()}%` }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-[18px] bg-surface-tint ${className}`}
    >
      <Animated.View
        style={[
          { position: 'absolute', top: 0, bottom: 0, width: `${segmentPercent}%` },
          thumbStyle,
        ]}
      >
        <View
          className="m-1 flex-1 rounded-tile bg-surface-raised"
          style={{ boxShadow: shadows.control }}
        />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 flex-1 justify-center px-3 py-2"
        >
          <Text
            preset="subhead"
            color={option.value === value ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.6}
            className="text-center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
