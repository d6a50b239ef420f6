import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmationHost } from '../src/components/ui/ConfirmationHost';
import { ScreenFailure } from '../src/components/ui/ScreenFailure';
import { ToastHost } from '../src/components/ui/ToastHost';
import { watchDeviceState } from '../src/device/deviceStore';
import { InputProvider } from '../src/device/InputProvider';
import { useLanguageSync } from '../src/i18n/useLanguageSync';
import { ScreenStack } from '../src/navigation/ScreenStack';
import { useServices } from '../src/services/servicesContext';
import { restoreSession } from '../src/session/sessionLifecycle';
import { useSessionStore } from '../src/session/sessionStore';
import { useServerConnection } from '../src/session/useServerConnection';
import { AppThemeProvider } from '../src/theme/AppThemeProvider';
import { useIconFont } from '../src/theme/useIconFont';

export function ErrorBoundary({ retry }) {
  return (
    <AppThemeProvider>
      <InputProvider>
        <ScreenFailure retry={retry} hasBackButton={false} />
      </InputProvider>
    </AppThemeProvider>
  );
}

export default function RootLayout() {
  const { defaultServerUrl } = useServices();
  const isRestored = useSessionStore((state) => state.isRestored);
  const hasIconFont = useIconFont();
  const isReady = useLanguageSync() && isRestored && hasIconFont;
  useServerConnection();

  useEffect(() => watchDeviceState(), []);
  useEffect(() => {
    restoreSession(defaultServerUrl);
  }, [defaultServerUrl]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <InputProvider>
      <AppThemeProvider>
        <Portal.Host>
          <ScreenStack animation="fade" />
          <ConfirmationHost />
        </Portal.Host>
        <ToastHost />
      </AppThemeProvider>
    </InputProvider>
  );
}
