import { Redirect, useGlobalSearchParams } from 'expo-router';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessaging } from '../../../src/chats/useMessaging';
import { ScreenStack } from '../../../src/navigation/ScreenStack';
import { Sidebar } from '../../../src/navigation/Sidebar';
import { useTabBadge } from '../../../src/navigation/tabStore';
import { useIsWide } from '../../../src/navigation/useIsWide';
import { selectEnterprise, switchEnterprise, useSessionStore } from '../../../src/session/sessionStore';
import { useWorkbench } from '../../../src/workbench/useWorkbench';

// Puts the tabs under a screen that a deep link opens, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

/** Apart from the navigator, which a new count would otherwise render with its hundred routes. */
function BackgroundSync() {
  useMessaging();
  useTabBadge('index', useWorkbench().data?.pendingApprovalCount);
  return null;
}

const MemberShell = memo(function MemberShell() {
  const isWide = useIsWide();
  return (
    <View style={styles.shell}>
      <BackgroundSync />
      {isWide && <Sidebar />}
      <View style={styles.content}>
        <ScreenStack />
      </View>
    </View>
  );
});

export default function MemberLayout() {
  const hasEnterprise = useSessionStore((state) => selectEnterprise(state) !== null);
  // A link in a mail names the enterprise of its record.
  const { enterprise: linkedEnterpriseId } = useGlobalSearchParams();

  useEffect(() => {
    if (linkedEnterpriseId) switchEnterprise(linkedEnterpriseId);
  }, [linkedEnterpriseId]);

  return hasEnterprise ? <MemberShell /> : <Redirect href="/enterprises" />;
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
