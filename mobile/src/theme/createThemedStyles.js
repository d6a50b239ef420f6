import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/**
 * Returns a hook that gives the StyleSheet of `buildStyles(theme)`, built once for each theme. It is for
 * components that a screen holds many of, where inline styles would be processed again at each render.
 */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
