import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { NameForm } from '../../src/components/auth/NameForm';
import { CallHost } from '../../src/components/calls/CallHost';
import { ScreenFailure } from '../../src/components/ui/ScreenFailure';
import { useEventReminders } from '../../src/events/useEventReminders';
import { deferHref } from '../../src/navigation/navigationActions';
import { ScreenStack } from '../../src/navigation/ScreenStack';
import { useNotificationAlerts } from '../../src/notifications/useNotificationAlerts';
import { useSessionStore } from '../../src/session/sessionStore';

// A screen that throws fails alone: the navigation around it, and a call in progress, keep working.
export const unstable_settings = { screenErrorBoundary: ScreenFailure };

// The layout renders again after each navigation, which its navigator need not.
const SignedInStack = memo(function SignedInStack() {
  useNotificationAlerts();
  useEventReminders();
  return (
    <CallHost>
      <ScreenStack />
    </CallHost>
  );
});

export default function SignedInLayout() {
  const user = useSessionStore((state) => state.user);
  const href = useUnstableGlobalHref();
  // Only a link opened while signed out is resumed. The screen of whoever signs out is not.
  const [isOpenedSignedOut] = useState(!user);

  useEffect(() => {
    if (isOpenedSignedOut && !user) deferHref(href);
  }, [isOpenedSignedOut, user, href]);

  if (!user) return <Redirect href="/sign-in" />;
  return user.name ? <SignedInStack /> : <NameForm />;
}
