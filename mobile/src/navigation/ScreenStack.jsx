import { Stack } from 'expo-router';

export function ScreenStack({ animation }) {
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
