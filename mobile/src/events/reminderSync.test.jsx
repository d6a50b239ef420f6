import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createEvent, updateEvent } from '../api/eventApi';
import { http } from '../api/httpClient';
import { endSession } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';

const EVENT_INPUT = {
  title: 'Stock count',
  start: '2027-03-03T11:00:00Z',
  end: '2027-03-03T12:00:00Z',
  reminderMin: 10,
};

/** A PushService like a phone's, whose pending reminders can be listed. */
function createPhonePush({ isGranted }) {
  const remindersById = new Map();
  let hasPermission = isGranted;
  return {
    firesWhenClosed: true,
    async register() {
      hasPermission = true;
      return true;
    },
    isRegistered: async () => hasPermission,
    schedule: async (reminder) => remindersById.set(reminder.id, reminder),
    cancel: async (id) => remindersById.delete(id),
    cancelAll: async () => remindersById.clear(),
    onNotification: () => () => {},
    listReminders: () => [...remindersById.values()],
  };
}

/** Renders the app, and waits for its first confirmation. */
async function renderPhone({ isGranted = true } = {}) {
  const putSpy = jest.spyOn(http, 'put').mockClear();
  const services = await renderApp({
    person: 'lucas',
    path: '/schedule',
    services: { push: createPhonePush({ isGranted }) },
  });
  await waitFor(() => expect(putSpy).toHaveBeenCalled());
  return { ...services, getConfirmedIds: () => putSpy.mock.lastCall[1].reminderIds };
}

test('a phone confirms the reminders that it has scheduled', async () => {
  const { push, getConfirmedIds } = await renderPhone();
  expect(getConfirmedIds()).not.toEqual([]);
  expect(getConfirmedIds()).toEqual(push.listReminders().map(({ id }) => id));
});

test('a phone confirms nothing until notifications are allowed', async () => {
  const { getConfirmedIds } = await renderPhone({ isGranted: false });
  expect(getConfirmedIds()).toEqual([]);
  fireEvent.press(await screen.findByText('Hotel lobby design review'));
  fireEvent.press(await screen.findByText('Allow notifications'));
  await waitFor(() => expect(getConfirmedIds()).not.toEqual([]));
});

test('a moved event replaces its reminder', async () => {
  const { push, realtime } = await renderPhone();
  const event = await createEvent(useSessionStore.getState().enterpriseId, EVENT_INPUT);
  const listBodies = () =>
    push
      .listReminders()
      .filter(({ path }) => path === event.occurrence.path)
      .map(({ body }) => body);
  realtime.emitEvent({ type: 'event.updated', data: event });
  await waitFor(() => expect(listBodies()).toEqual([expect.stringContaining('3 March')]));

  await updateEvent(event.id, null, { start: '2027-03-05T11:00:00Z', end: '2027-03-05T12:00:00Z' });
  realtime.emitEvent({ type: 'event.updated', data: event });
  await waitFor(() => expect(listBodies()).toEqual([expect.stringContaining('5 March')]));
});

test('sign-out cancels every reminder', async () => {
  const { push } = await renderPhone();
  await act(() => endSession({ isExpired: false }));
  expect(push.listReminders()).toEqual([]);
});
