import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { tones, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const variants = {
  ...tones,
  surface: { color: 'foreground', tint: 'surface' },
  translucent: { color: 'onGradient', tint: 'onGradientTint' },
  shaded: { color: 'onGradient', tint: 'onGradientShade' },
} as const;

const sizeClassNames = {
  small: 'min-h-[30px] px-3',
  medium: 'min-h-[38px] px-3',
  large: 'min-h-11 px-3.5',
};

interface ChipProps {
  label: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizeClassNames;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn before the label, in place of an icon. */
  leading?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
}

export function Chip({
  label,
  variant = 'surface',
  size = 'small',
  icon,
  iconColor,
  leading,
  onPress,
  'aria-label': spokenLabel,
  className = '',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = variants[variant];

  const pill = (
    <View
      className={`flex-row items-center gap-1.5 rounded-[22px] py-1 ${sizeClassNames[size]}`}
      style={{ backgroundColor: colors[tint] }}
    >
      {leading}
      {icon && <Icon name={icon} size={size === 'large' ? 18 : 16} color={iconColor ?? color} />}
      <Text preset="chip" color={color} tabular className="shrink">
        {label}
      </Text>
    </View>
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={spokenLabel ?? label}
        onPress={onPress}
        className={`min-h-11 max-w-full justify-center ${className}`}
      >
        {pill}
      </Touchable>
    );
  }
  const labelProps = spokenLabel
    ? ({ accessible: true, role: 'img', 'aria-label': spokenLabel } as const)
    : undefined;
  return (
    <View {...labelProps} className={`max-w-full ${className}`}>
      {pill}
    </View>
  );
}
