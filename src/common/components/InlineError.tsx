import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface InlineErrorProps {
  message: string | undefined;
  className?: string;
}

export function InlineError({ message, className = '' }: InlineErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text preset="caption" weight="medium" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
