import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '../src/contexts/ServicesContext';
import { useSettings } from '../src/contexts/SettingsContext';
import { createAppTheme, createColorVariables } from '../src/styles/theme';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

/** Applies the theme to NativeWind, Paper and the system, and lifts the splash screen once the fonts are in. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { systemUi } = useServices();
  const { settings } = useSettings();
  const systemScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const theme = useMemo(() => createAppTheme(isDark, settings.textSize), [isDark, settings.textSize]);
  const colorVariables = useMemo(() => createColorVariables(theme), [theme]);

  useEffect(() => systemUi.setColorScheme(settings.theme), [settings.theme, systemUi]);
  useEffect(() => systemUi.setBackgroundColor(theme.tokens.page), [systemUi, theme]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <View className="flex-1 bg-page" style={colorVariables} onLayout={() => systemUi.hideSplashScreen()}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </View>
  );
}
