import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web an inactive tab is only covered, so the keyboard would still reach its controls. */
export function TabPage({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.page, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
