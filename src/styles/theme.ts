import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import type { TextSize } from '../types/userData';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type Colors } from './tokens';

export interface AppTheme extends MD3Theme {
  tokens: Colors;
  textSize: TextSize;
}

export function createAppTheme(isDark: boolean, textSize: TextSize): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const tokens = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { page } = tokens;
  return {
    ...baseTheme,
    tokens,
    textSize,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: tokens.button,
      onPrimary: tokens.onButton,
      secondary: tokens.accent,
      background: page,
      onBackground: tokens.primary,
      surface: page,
      onSurface: tokens.primary,
      surfaceVariant: tokens.border,
      onSurfaceVariant: tokens.secondary,
      inverseSurface: tokens.primary,
      inverseOnSurface: page,
      inversePrimary: page,
      outline: tokens.outline,
      outlineVariant: tokens.border,
      error: tokens.danger,
      backdrop: tokens.backdrop,
      elevation: {
        level0: 'transparent',
        level1: page,
        level2: page,
        level3: page,
        level4: page,
        level5: page,
      },
    },
  };
}

export function createNavigationTheme({ dark, tokens }: AppTheme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: tokens.accent,
      background: tokens.page,
      card: tokens.page,
      text: tokens.primary,
      border: tokens.border,
      notification: tokens.danger,
    },
  };
}

/** The style that gives NativeWind's role-named colours their values. */
export function createColorVariables({ tokens }: AppTheme) {
  return vars(Object.fromEntries(Object.entries(tokens).map(([role, color]) => [`--${role}`, color])));
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
