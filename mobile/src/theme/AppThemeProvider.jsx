import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon } from '../components/ui/Icon';
import { usePreferenceStore } from '../session/preferenceStore';
import { buildTheme } from './buildTheme';
import { useFontFamilies } from './useFontFamilies';

const PAPER_SETTINGS = { icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} /> };

export function AppThemeProvider({ children }) {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const fontFamilies = useFontFamilies();
  const theme = useMemo(() => buildTheme(colorScheme, fontFamilies), [colorScheme, fontFamilies]);
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: theme.dark, colors: { ...DefaultTheme.colors, ...theme.colors } }),
    [theme],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
