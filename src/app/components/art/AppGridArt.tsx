import type { ReactElement } from 'react';
import { View } from 'react-native';

import { gradients, Icon, shadows, type IconName } from '../../../common/ui';

const BASE_SIZE = 208;
const TILE_SIZE = 56;
const TILE_PITCH = 76;
const LOCK_SIZE = 82;

const apps: { icon: IconName; color: string; row: number; column: number }[] = [
  { icon: 'chat', color: '#38B6FF', row: 0, column: 0 },
  { icon: 'video', color: '#FF5A6E', row: 0, column: 1 },
  { icon: 'camera', color: '#C65CFF', row: 0, column: 2 },
  { icon: 'gamepad-variant', color: '#FF9A3D', row: 1, column: 0 },
  { icon: 'music', color: '#2ED39A', row: 1, column: 2 },
  { icon: 'newspaper-variant', color: '#7C8CFF', row: 2, column: 0 },
  { icon: 'cart', color: '#FFC84A', row: 2, column: 1 },
  { icon: 'heart', color: '#FF70B0', row: 2, column: 2 },
];

export function AppGridArt({ size = BASE_SIZE }: { size?: number }): ReactElement {
  const scale = size / BASE_SIZE;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {apps.map(({ icon, color, row, column }) => (
        <View
          key={icon}
          className="absolute items-center justify-center"
          style={{
            top: row * TILE_PITCH * scale,
            left: column * TILE_PITCH * scale,
            width: TILE_SIZE * scale,
            height: TILE_SIZE * scale,
            borderRadius: 17 * scale,
            backgroundColor: color,
          }}
        >
          <Icon name={icon} size={28 * scale} color="onGradient" />
        </View>
      ))}
      <View
        className="items-center justify-center bg-white"
        style={{
          width: LOCK_SIZE * scale,
          height: LOCK_SIZE * scale,
          borderRadius: 25 * scale,
          boxShadow: shadows.overlay,
        }}
      >
        <Icon name="lock" size={42 * scale} colorValue={gradients.locked.stops[1]} />
      </View>
    </View>
  );
}
