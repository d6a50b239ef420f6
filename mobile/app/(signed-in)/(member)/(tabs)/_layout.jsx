import { Tabs } from 'expo-router/js-tabs';
import { BottomTabBar } from '../../../../src/navigation/BottomTabBar';
import { DESTINATIONS } from '../../../../src/navigation/destinations';
import { RoutePage } from '../../../../src/navigation/RoutePage';
import { useIsWide } from '../../../../src/navigation/useIsWide';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function TabsLayout() {
  const isWide = useIsWide();
  const enterprise = useEnterprise();
  return (
    <Tabs
      tabBar={(props) => (isWide ? null : <BottomTabBar {...props} />)}
      screenOptions={{ headerShown: false }}
      // The key resets each tab's selection and search when the enterprise changes.
      screenLayout={({ children }) => <RoutePage key={enterprise.id}>{children}</RoutePage>}
    >
      {DESTINATIONS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
