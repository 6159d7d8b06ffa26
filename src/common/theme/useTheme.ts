import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';
import { fontFamilies } from './typography';

export interface Theme {
  colors: Colors;
  navigationTheme: NavigationTheme;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const navigationTheme: NavigationTheme = {
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: colors.dangerFill,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
  return { colors, navigationTheme };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
