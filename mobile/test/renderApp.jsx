import { globalAgent } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createStandInMeetingClient } from '../../dev/app/standIns/standInMeetingClient';
import { createStandInPush } from '../../dev/app/standIns/standInPush';
import { SAMPLE_OFFICE } from '../../dev/sample/sampleCompanies';
import { queryClient } from '../src/data/queryClient';
import { queueReminderSync } from '../src/events/reminderSync';
import { ServicesContext } from '../src/services/servicesContext';
import { saveCredentials } from '../src/session/credentialStorage';
import { usePreferenceStore } from '../src/session/preferenceStore';
import { endSession } from '../src/session/sessionLifecycle';
import { useSessionStore } from '../src/session/sessionStore';
import { createEchoRealtime } from './echoRealtime';

/** `{ url, screens, sessions }` of the real server, which holds the sample companies. */
export const sampleServer = JSON.parse(process.env.SAMPLE_SERVER);
export const routes = getMockContext(`${__dirname}/../app`);

configure({ asyncUtilTimeout: 15_000 });

let activeServices = null;
let consoleErrors = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    // The real server answers at any time, so its updates cannot all fall inside `act`.
    if (!/\bact\(/.test(parts[0])) consoleErrors.push(parts.join(' '));
  });
});

afterEach(async () => {
  if (!activeServices) return;
  await cleanupAsync();
  await endSession({ isExpired: false });
  // Tests share tokens, so a sync still in flight would take the next test's session for its own, and leave timers.
  await queueReminderSync(activeServices.push);
  await activeServices.push.cancelAll();
  queryClient.clear();
  activeServices = null;
  expect(consoleErrors).toEqual([]);
});

// Each test file has its own axios, which would add listeners to the sockets that earlier files left open.
afterAll(() => globalAgent.destroy());

/** Renders the whole app at `path`, signed in as the sample's `person` unless that is null. */
export async function renderApp({ person, path, services: overrides }) {
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  if (person) {
    const session = sampleServer.sessions[person];
    await saveCredentials(JSON.parse(session['daybench.credentials']));
    await AsyncStorage.setItem('daybench/session', session['daybench/session']);
  }
  activeServices = {
    defaultServerUrl: sampleServer.url,
    location: { getCurrentPosition: async () => ({ status: 'located', ...SAMPLE_OFFICE }) },
    meetingClient: createStandInMeetingClient(() => null),
    push: createStandInPush(),
    realtime: createEchoRealtime(),
    ...overrides,
  };
  // `renderRouter` is not used, because it installs fake timers, which would stall real HTTP calls.
  render(
    <ServicesContext value={activeServices}>
      <ExpoRoot context={routes} location={path} />
    </ServicesContext>,
  );
  await act(async () => {});
  // Fails at once on a crash, instead of after a query's timeout.
  expect(consoleErrors).toEqual([]);
  return activeServices;
}
