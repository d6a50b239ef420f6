import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';

export function RoutePage({ children }) {
  const isFocused = useIsFocused();
  // On the web an inactive screen is only covered, so the keyboard would still reach its controls.
  const isHidden = !isFocused && Platform.OS === 'web';
  return <View style={[styles.page, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
