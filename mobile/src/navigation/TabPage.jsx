import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTabStore } from './tabStore';

export function TabPage({ name, children }) {
  const isFocused = useIsFocused();
  // On the web an inactive tab is only covered, so the keyboard would still reach its controls.
  const isHidden = !isFocused && Platform.OS === 'web';

  useEffect(() => {
    if (isFocused) useTabStore.setState({ activeTab: name });
  }, [isFocused, name]);

  return <View style={[styles.page, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
