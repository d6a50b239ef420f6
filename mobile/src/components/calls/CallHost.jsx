import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallStore } from '../../meetings/callStore';
import { IncomingCallHost } from './IncomingCallHost';
import { OngoingCallBar } from './OngoingCallBar';

/** Wraps all signed-in screens: rings for incoming calls, and shows the way back to a minimised call. */
export function CallHost({ children }) {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const meetingId = useCallStore((state) => (state.session ? state.meetingId : null));
  const isMinimized = meetingId !== null && pathname !== `/meetings/${meetingId}/call`;
  // The bar covers the top inset, so the screens below must not add it again.
  const screenInsets = isMinimized ? { ...insets, top: 0 } : insets;

  return (
    <View style={styles.host}>
      {isMinimized && <OngoingCallBar meetingId={meetingId} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      <IncomingCallHost />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
