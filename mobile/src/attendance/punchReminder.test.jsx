import { geofenceWatcher } from '@daybench/adapters/location/geofenceWatcher';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { renderApp } from '../../test/renderApp';
import * as attendanceApi from '../api/attendanceApi';
import { CallError } from '../api/httpClient';
import { endSession } from '../session/sessionLifecycle';
import { selectEnterprise, storeEnterprise, useSessionStore } from '../session/sessionStore';
import { cacheAttendanceForReminder, enableReminder, registerPunchReminder } from './punchReminder';

jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
  unregisterTaskAsync: jest.fn(),
}));

const push = { schedule: jest.fn() };
registerPunchReminder({ location: geofenceWatcher, push });
const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
const getAttendance = jest.spyOn(attendanceApi, 'getAttendance');

beforeEach(() => jest.clearAllMocks());

/** Returns the selected enterprise. */
async function openReminderSettings() {
  await renderApp({
    person: 'lucas',
    path: '/settings/punch-reminder',
    services: { location: geofenceWatcher },
  });
  await screen.findByLabelText('Remind me when I arrive');
  return selectEnterprise(useSessionStore.getState());
}

function switchReminderOn() {
  fireEvent.press(screen.getByText('Remind me when I arrive'));
}

function enterOffice(enterprise) {
  return runTask({
    data: { eventType: Location.GeofencingEventType.Enter, region: { identifier: enterprise.id } },
  });
}

test('the reminder is off by default', async () => {
  await enterOffice(await openReminderSettings());
  expect(push.schedule).not.toHaveBeenCalled();
});

test('the explanation comes before the system asks for location', async () => {
  await openReminderSettings();
  switchReminderOn();
  await screen.findByText('Use your location in the background?');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('switching it on watches the office', async () => {
  const enterprise = await openReminderSettings();
  switchReminderOn();
  fireEvent.press(await screen.findByText('Continue'));
  const region = { identifier: enterprise.id, latitude: 45.76, longitude: 4.84, radius: 200 };
  await waitFor(() => expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [region]));
});

test('refused background location offers the system settings', async () => {
  Location.requestBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openReminderSettings();
  switchReminderOn();
  fireEvent.press(await screen.findByText('Continue'));
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
});

describe('while it is on', () => {
  const PUNCHED_IN = { latestPunch: { kind: 'in' }, workDayEnd: '2100-01-01T00:00:00Z' };
  let enterprise;

  beforeEach(async () => {
    enterprise = await openReminderSettings();
    await enableReminder(geofenceWatcher);
    screen.unmount();
  });

  test('entering the office shows a reminder, with no React tree and no restored session', async () => {
    useSessionStore.setState({ token: null, isRestored: false });
    await enterOffice(enterprise);
    expect(push.schedule.mock.calls).toMatchObject([
      [{ title: 'Time to punch in', path: '/punch', enterpriseId: enterprise.id }],
    ]);
  });

  test('it is silent when the server has a punch', async () => {
    getAttendance.mockResolvedValueOnce(PUNCHED_IN);
    await enterOffice(enterprise);
    expect(push.schedule).not.toHaveBeenCalled();
  });

  test('it is silent offline when the last load had a punch', async () => {
    await cacheAttendanceForReminder(enterprise.id, PUNCHED_IN);
    getAttendance.mockRejectedValueOnce(new CallError());
    await enterOffice(enterprise);
    expect(push.schedule).not.toHaveBeenCalled();
  });

  test('it follows an office that has moved', async () => {
    storeEnterprise({ ...enterprise, geofence: { lat: 48, lng: 2, radiusM: 100 } });
    await waitFor(() =>
      expect(Location.startGeofencingAsync.mock.lastCall[1]).toMatchObject([{ latitude: 48 }]),
    );
  });

  test('signing out stops watching', async () => {
    await endSession({ isExpired: false });
    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});
