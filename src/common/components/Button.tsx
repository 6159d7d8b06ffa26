import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { gradients, shadows, type ColorName, type GradientName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface VariantSpec {
  fill?: ColorName;
  content: ColorName;
  isOnGradient?: boolean;
}

const variants = {
  primary: { fill: 'brandFill', content: 'onGradient' },
  tinted: { fill: 'brandTint', content: 'brand' },
  danger: { fill: 'dangerFill', content: 'onGradient' },
  dangerSurface: { fill: 'surface', content: 'danger' },
  warning: { fill: 'warning', content: 'surface' },
  warningTinted: { fill: 'warningTint', content: 'warning' },
  text: { content: 'brand' },
  dangerText: { content: 'danger' },
  white: { fill: 'onGradient', content: 'navy', isOnGradient: true },
  translucent: { fill: 'onGradientTint', content: 'onGradient', isOnGradient: true },
  whiteText: { content: 'onGradient', isOnGradient: true },
} satisfies Record<string, VariantSpec>;

const sizes = {
  large: { className: 'min-h-14 gap-2 px-5', preset: 'button', iconSize: 22 },
  small: { className: 'min-h-11 gap-1.5 px-4', preset: 'subhead', iconSize: 18 },
} as const;

export type ButtonVariant = keyof typeof variants;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof sizes;
  icon?: IconName;
  /** The gradient behind a `white` button, which sets its text color. */
  gradient?: GradientName;
  loading?: boolean;
  disabled?: boolean;
  floating?: boolean;
  /** Replaces `label` for screen readers where several buttons share one. */
  'aria-label'?: string;
  className?: string;
}

function getDisabledSpec({ fill, isOnGradient }: VariantSpec): VariantSpec {
  return isOnGradient
    ? { fill: fill && 'onGradientShade', content: 'onGradientMuted' }
    : { fill: fill && 'surfaceTint', content: 'muted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  gradient = 'locked',
  loading = false,
  disabled = false,
  floating = false,
  'aria-label': spokenLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const spec: VariantSpec = disabled ? getDisabledSpec(variants[variant]) : variants[variant];
  const contentColor =
    variant === 'white' && !disabled ? gradients[gradient].stops[0] : colors[spec.content];
  const { className: sizeClassName, preset, iconSize } = sizes[size];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={`min-w-[72px] flex-row items-center justify-center rounded-[28px] py-2 ${sizeClassName} ${className}`}
      style={[
        spec.fill ? { backgroundColor: colors[spec.fill] } : { minHeight: 44 },
        floating && { boxShadow: shadows.floating },
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={contentColor} />}
      {!loading && icon && <Icon name={icon} size={iconSize} colorValue={contentColor} />}
      <Text
        preset={preset}
        weight={spec.fill ? 'bold' : 'medium'}
        maxFontSizeMultiplier={1.6}
        className="shrink text-center"
        style={{ color: contentColor }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
