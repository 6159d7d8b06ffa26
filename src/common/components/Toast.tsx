import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durationsMs } from '../theme/motion';
import { shadows, type Tone } from '../theme/tokens';
import type { LabeledAction } from '../types';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TOAST_TYPE = 'card';
const HEADER_HEIGHT = 58;
const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

const defaultIcons: Partial<Record<Tone, IconName>> = {
  success: 'check',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export interface ToastOptions {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function showToast(options: ToastOptions): void {
  Toast.show({
    type: TOAST_TYPE,
    props: options,
    visibilityTime: options.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [options.title, options.message].filter(Boolean).join('. '),
  );
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ tone, icon, title, message, action }: ToastOptions): ReactElement {
  return (
    <View
      className="mx-4 flex-row flex-wrap items-center justify-end gap-3 self-stretch rounded-card bg-surface-raised px-3.5 py-3"
      style={{ boxShadow: shadows.overlay }}
    >
      {/* The toast covers content, so a tap dismisses it. */}
      <Pressable
        role="alert"
        onPress={hideToast}
        className="max-w-full grow basis-48 flex-row items-center gap-3"
      >
        <IconTile icon={icon ?? defaultIcons[tone] ?? 'information-outline'} tone={tone} />
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          {message !== undefined && (
            <Text preset="caption" color="muted">
              {message}
            </Text>
          )}
        </View>
      </Pressable>
      {action && (
        <Button
          label={action.label}
          variant="tinted"
          size="small"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** The library only moves a hidden toast off screen, where a screen reader would still reach it. */
function ToastPresence({ isVisible, props }: ToastConfigParams<ToastOptions>): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    const timeoutId = setTimeout(() => setIsMounted(false), durationsMs.sheet);
    return () => clearTimeout(timeoutId);
  }, [isVisible, isMounted]);

  return isMounted ? <ToastCard {...props} /> : null;
}

const toastConfig: ToastConfig = { [TOAST_TYPE]: (params) => <ToastPresence {...params} /> };

/** Render once, after the navigator. A toast draws beneath an open sheet. */
export function ToastHost({ isBelowHeader }: { isBelowHeader: boolean }): ReactElement {
  const animationConfig = useReducedMotion() ? INSTANT_ANIMATION : undefined;
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-0"
      pointerEvents="box-none"
      style={{ top: isBelowHeader ? HEADER_HEIGHT : 0 }}
    >
      <Toast
        type={TOAST_TYPE}
        config={toastConfig}
        animationConfig={animationConfig}
        topOffset={insets.top + 8}
      />
    </View>
  );
}
