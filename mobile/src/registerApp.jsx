import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { config as configureZod } from 'zod';
import { registerPunchReminder } from './attendance/punchReminder';
import { assertServices, ServicesContext } from './services/servicesContext';

/** Starts the app. An entry point passes the `require.context` of the routes, and the services. */
export function registerApp({ routes, services }) {
  assertServices(services);
  // zod compiles schemas with `new Function`, which the web build's content security policy forbids.
  configureZod({ jitless: true });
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
