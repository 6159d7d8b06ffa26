import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenSize } from '../hooks/useScreenSize';
import type { LabeledAction } from '../types';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Adds the back button and uses the smaller title. */
  back?: LabeledAction;
  right?: ReactNode;
}

export function ScreenHeader({ title, back, right }: ScreenHeaderProps): ReactElement {
  const stackPreset = useScreenSize().isNarrow ? 'button' : 'heading';
  return (
    // `right` wraps below a long title instead of breaking a word in it.
    <View
      className={`min-h-[60px] flex-row flex-wrap content-center items-center justify-end gap-x-2 py-2 ${back ? 'px-4' : 'px-5'}`}
    >
      <View className="min-h-11 max-w-full grow flex-row items-center gap-3">
        {back && <IconButton icon="chevron-left" label={back.label} onPress={back.onPress} />}
        <Text heading preset={back ? stackPreset : 'title'} className="shrink">
          {title}
        </Text>
      </View>
      {right}
    </View>
  );
}
