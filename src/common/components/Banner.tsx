import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { LabeledAction } from '../types';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const bannerTones = {
  warning: { className: 'bg-warning-tint', color: 'warning', buttonVariant: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger', buttonVariant: 'danger' },
  info: { className: 'bg-brand-tint', color: 'brand', buttonVariant: 'primary' },
} as const;

const MIN_TEXT_WIDTH = 120;

interface BannerProps {
  tone: keyof typeof bannerTones;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: LabeledAction & { loading?: boolean };
  className?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  className = '',
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { className: toneClassName, color, buttonVariant } = bannerTones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      className={`flex-row flex-wrap items-center gap-3 rounded-card px-4 py-3.5 ${toneClassName} ${className}`}
    >
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        className="max-w-full grow flex-row items-center gap-3"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        {icon && <Icon name={icon} color={color} />}
        <View className="flex-1">
          {title !== undefined && (
            <Text weight="bold" color={color}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text preset="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} size="small" variant={buttonVariant} className="max-w-full" />}
    </View>
  );
}
