import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import { use, type ReactElement } from 'react';

interface ScreenStatusBarProps {
  style: StatusBarStyle;
}

function FocusedStatusBar({ style }: ScreenStatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

/** A navigator keeps unfocused screens mounted, and the last mounted `StatusBar` would win. */
export function ScreenStatusBar({ style }: ScreenStatusBarProps): ReactElement {
  return use(NavigationContext) ? <FocusedStatusBar style={style} /> : <StatusBar style={style} />;
}
