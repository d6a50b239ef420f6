import { Stack } from 'expo-router';
import { RoutePage } from './RoutePage';

// This presentation keeps the layout of a covered screen. Under the default `display: none`, FlashList measures
// its rows at no height, so it loads and mounts all of them, and loses its scroll position.
const SCREEN_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

const renderPage = ({ children }) => <RoutePage>{children}</RoutePage>;

export function ScreenStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderPage} />;
}
