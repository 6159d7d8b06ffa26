import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
  color?: ColorName;
  className?: string;
}

export function Spinner({
  label,
  size = 'large',
  color = 'brand',
  className = '',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className={`items-center justify-center ${className}`}
    >
      <ActivityIndicator aria-hidden size={size} color={colors[color]} />
    </View>
  );
}
