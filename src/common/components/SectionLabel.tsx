import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LabeledAction } from '../types';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  label: string;
  link?: LabeledAction;
}

/** Includes the spacing between two sections. */
export function SectionLabel({ label, link }: SectionLabelProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1.5">
      <Text heading preset="label" color="muted" className="shrink pb-2.5 pt-4">
        {label}
      </Text>
      {link && (
        <Touchable onPress={link.onPress} className="min-h-11 min-w-11 justify-center pt-1.5">
          <Text preset="caption" weight="medium" color="brand">
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
