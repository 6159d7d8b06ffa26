import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from '../theme/tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  art?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  title,
  message,
  art,
  icon,
  tone,
  children,
  className = '',
}: EmptyStateProps): ReactElement {
  return (
    <View className={`items-center justify-center p-6 ${className}`}>
      {art}
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <Text heading preset="heading" className="mt-5 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="mt-1.5 text-center">
          {message}
        </Text>
      )}
      {Boolean(children) && <View className="mt-6 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
