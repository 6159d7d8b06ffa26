import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel, Text, Touchable } from '../../src/common/ui';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`min-h-11 justify-center rounded-full px-4 ${option === value ? 'bg-brand-fill' : 'bg-surface'}`}
          >
            <Text preset="subhead" color={option === value ? 'onGradient' : 'foreground'}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
