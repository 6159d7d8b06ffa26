import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text, type IconName, type Tone, useScreenSize } from '../../../common/ui';

interface AccessIntroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function AccessIntro({ icon, tone, title, message }: AccessIntroProps): ReactElement {
  const { isShort } = useScreenSize();
  return (
    <View className={`items-center pt-4 ${isShort ? 'mb-4 gap-1.5' : 'mb-6 gap-2.5'}`}>
      <IconTile icon={icon} tone={tone} size={isShort ? 'medium' : 'hero'} />
      <Text
        heading
        preset={isShort ? 'heading' : 'title'}
        className={`text-center ${isShort ? '' : 'mt-2.5'}`}
      >
        {title}
      </Text>
      <Text preset={isShort ? 'caption' : 'body'} color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
