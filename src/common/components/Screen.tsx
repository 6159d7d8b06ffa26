import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { StatusBarStyle } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from './GradientFill';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ScreenStatusBar } from './ScreenStatusBar';
import type { GradientName } from '../theme/tokens';

const MARGIN = 16;
const MIN_TOP_INSET = 8;

/** The bottom padding that lets the last row of a list scroll clear of `floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = 96;

interface ScreenProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  gradient?: GradientName;
  /** Pass false when the body is a virtualized list, which then applies the bottom inset itself. */
  scrollable?: boolean;
  /** Pass false to remove the body's side margins. */
  padded?: boolean;
  /** Pass false when the body draws under the status bar and applies the inset itself. */
  topInset?: boolean;
  /** Pass true when the body has a text field. */
  avoidsKeyboard?: boolean;
  statusBarStyle?: StatusBarStyle;
  contentClassName?: string;
}

export function Screen({
  children,
  header,
  footer,
  floatingAction,
  gradient,
  scrollable = true,
  padded = true,
  topInset = true,
  avoidsKeyboard = false,
  statusBarStyle = gradient ? 'light' : 'auto',
  contentClassName = '',
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerPadding = Math.max(bottomInset, MARGIN);
  const bodyInset = footer ? 0 : bottomInset;
  const bodyClassName = `${padded ? 'px-4' : ''} ${contentClassName}`;

  return (
    <View className="flex-1 bg-background">
      <ScreenStatusBar style={statusBarStyle} />
      {gradient && <GradientFill name={gradient} />}
      <KeyboardAvoidingView
        // Android draws edge to edge and does not resize the window, so both platforms need this.
        behavior="padding"
        enabled={avoidsKeyboard}
        keyboardVerticalOffset={MARGIN - footerPadding}
        style={{ flex: 1, paddingTop: topInset ? Math.max(insets.top, MIN_TOP_INSET) : 0 }}
      >
        {header}
        <View className="flex-1">
          {scrollable ? (
            <KeyboardAwareScrollView
              enabled={avoidsKeyboard}
              contentClassName={bodyClassName}
              contentStyle={{
                paddingBottom: bodyInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : MARGIN),
              }}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View className={`flex-1 ${bodyClassName}`}>{children}</View>
          )}
          {Boolean(floatingAction) && (
            <View
              className="absolute max-w-[90%] self-center"
              style={{ bottom: bodyInset + MARGIN }}
            >
              {floatingAction}
            </View>
          )}
        </View>
        {Boolean(footer) && (
          <View className="gap-2 px-5 pt-2" style={{ paddingBottom: footerPadding }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
