import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Text } from '../../src/common/ui';
import type { FakeDevice } from '../FakeDevice';
import { FakePicker } from './FakePicker';

const PERMISSION_PROMPTS = {
  screenTime: '“Upfront” would like to access Screen Time',
  usageAccess: 'Permit usage access for Upfront?',
  overlay: 'Allow Upfront to display over other apps?',
};
const PREVIEW_LENGTH = 2000;

function SystemDialogFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      role="dialog"
      aria-label={title}
      className="absolute inset-0 justify-center bg-backdrop px-6 py-12"
    >
      <Card className="shrink gap-3">
        <Text heading preset="button" className="px-2 pt-2 text-center">
          {title}
        </Text>
        {children}
      </Card>
    </View>
  );
}

/** Stands in for the operating system's permission prompt, picker and share sheet. */
export function SystemOverlays({ device }: { device: FakeDevice }): ReactElement | null {
  const { dialog } = useStore(device.dialogs.store);
  const { file } = useStore(device.fileSharer.store);

  if (dialog?.kind === 'permission') {
    return (
      <SystemDialogFrame title={PERMISSION_PROMPTS[dialog.permission]}>
        <Button label="Allow" size="small" onPress={() => dialog.answer(true)} />
        <Button
          label="Don't Allow"
          size="small"
          variant="tinted"
          onPress={() => dialog.answer(false)}
        />
      </SystemDialogFrame>
    );
  }
  if (dialog?.kind === 'picker') {
    return (
      <SystemDialogFrame title="Choose what to block">
        <FakePicker
          initialItems={dialog.initialItems}
          isAppsOnly={!device.blocker.capabilities.supportsCategoriesAndDomains}
          onAnswer={dialog.answer}
        />
      </SystemDialogFrame>
    );
  }
  if (!file) return null;
  return (
    <SystemDialogFrame title={`Share ${file.fileName}`}>
      <ScrollView>
        <Text preset="footnote">{file.content.slice(0, PREVIEW_LENGTH)}</Text>
      </ScrollView>
      <Button label="Done" size="small" onPress={() => device.fileSharer.removeSharedFile()} />
    </SystemDialogFrame>
  );
}
