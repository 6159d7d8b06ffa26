import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  visible: boolean;
  icon: IconName;
  tone?: 'danger' | 'warning';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
}

export function ConfirmationSheet({
  visible,
  icon,
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onHidden,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet visible={visible} label={title} onClose={onCancel} onHidden={onHidden}>
      <View className="items-center px-3">
        <IconTile icon={icon} tone={tone} size="large" />
        <Text heading preset="heading" className="mt-3 text-center">
          {title}
        </Text>
        <Text color="muted" className="mt-2.5 text-center">
          {message}
        </Text>
      </View>
      <View className="mt-5 gap-3 px-1">
        <Button
          label={confirmLabel}
          variant={tone === 'danger' ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onCancel} />
      </View>
    </Sheet>
  );
}
