import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, className = '', ...viewProps }: CardProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={`rounded-card bg-surface ${padded ? 'p-4' : ''} ${className}`}
    />
  );
}
