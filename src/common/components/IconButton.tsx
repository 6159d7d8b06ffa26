import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  surface: { className: 'bg-surface', color: 'foreground' },
  tinted: { className: 'bg-brand-tint', color: 'brand' },
  neutral: { className: 'bg-surface-tint', color: 'foreground' },
  translucent: { className: 'bg-on-gradient-tint', color: 'onGradient' },
  plain: { className: '', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { className, color } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <View style={{ opacity: disabled ? 0.35 : 1 }}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
