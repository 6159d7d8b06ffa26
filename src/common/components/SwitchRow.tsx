import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ListRowContent, ROW_CLASS_NAME, type ListRowContentProps } from './ListRow';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs } from '../theme/motion';
import { shadows } from '../theme/tokens';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowContentProps, 'value' | 'valueColor'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, because a switch alone is shorter than a 44-point target. */
export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps): ReactElement {
  const offset = useAnimatedNumber(value ? THUMB_TRAVEL : 0, { durationMs: durationsMs.control });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className={`${ROW_CLASS_NAME} px-4`}
    >
      <ListRowContent {...contentProps} />
      <View
        className={`w-[51px] rounded-full p-0.5 ${value ? 'bg-brand-fill' : 'bg-control-track'}`}
      >
        <Animated.View style={thumbStyle}>
          <View
            className="h-[27px] w-[27px] rounded-full bg-white"
            style={{ boxShadow: shadows.control }}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}
