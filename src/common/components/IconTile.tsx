import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radii, tones, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const sizes = {
  small: { side: 32, borderRadius: 10, iconSize: 19 },
  medium: { side: 44, borderRadius: radii.tile, iconSize: 24 },
  large: { side: 72, borderRadius: 36, iconSize: 36 },
  hero: { side: 148, borderRadius: 74, iconSize: 72 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({ icon, tone = 'brand', size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { side, borderRadius, iconSize } = sizes[size];
  return (
    <View
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius, backgroundColor: colors[tones[tone].tint] }}
    >
      <Icon name={icon} size={iconSize} color={tones[tone].color} />
    </View>
  );
}
