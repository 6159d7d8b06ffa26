import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconTile, Text, type IconName, type Tone } from '../../../common/ui';

const MIN_HEIGHT_FOR_HERO_ICON = 700;

interface AccessIntroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function AccessIntro({ icon, tone, title, message }: AccessIntroProps): ReactElement {
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_HERO_ICON;
  return (
    <View className="mb-6 items-center pt-4">
      <IconTile icon={icon} tone={tone} size={isTall ? 'hero' : 'large'} />
      <Text heading preset={isTall ? 'title' : 'heading'} className="mt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2.5 text-center">
        {message}
      </Text>
    </View>
  );
}
