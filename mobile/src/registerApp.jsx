import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerPunchReminder } from './attendance/punchReminder';
import { assertServices, ServicesContext } from './services/servicesContext';
// At sign-out these delete files, which an earlier run may have left even if no screen has loaded them since.
import './chats/useMessenger';
import './components/files/ServerImage';
import './files/fileExport';

/** Starts the app. An entry point passes the `require.context` of the routes, and the services. */
export function registerApp({ routes, services }) {
  assertServices(services);
  // zod compiles schemas with `new Function`, which the web build's content security policy forbids.
  // It reads this preset when it loads, whereas calling its `config` would load it before the first screen.
  globalThis.__zod_globalConfig = { jitless: true };
  preventAutoHideAsync();
  registerPunchReminder(services);

  registerRootComponent(function AppRoot() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
