import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { buildTheme } from '../../theme/buildTheme';
import { useFontFamilies } from '../../theme/useFontFamilies';

/** The call screen is dark in both themes, so that the pictures stand out. */
export function CallFrame({ children }) {
  const isFocused = useIsFocused();
  const fontFamilies = useFontFamilies();
  const theme = useMemo(() => buildTheme('dark', fontFamilies), [fontFamilies]);
  return (
    <ThemeProvider theme={theme}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView role="main" style={[styles.frame, { backgroundColor: theme.colors.page }]}>
        {children}
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
