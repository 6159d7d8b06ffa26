import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import type { GradientName } from '../theme/tokens';

interface GradientCardProps {
  gradient: GradientName;
  icon?: IconName;
  children: ReactNode;
  className?: string;
}

export function GradientCard({
  gradient,
  icon,
  children,
  className = '',
}: GradientCardProps): ReactElement {
  return (
    <Gradient name={gradient} className={`rounded-card p-[18px] ${className}`}>
      {icon && (
        <View className="absolute -right-3 -top-3">
          <Icon name={icon} size={144} color="onGradientTint" />
        </View>
      )}
      {children}
    </Gradient>
  );
}
