import {
  expectMediaFlow,
  getSwitch,
  getTile,
  listConnections,
  listLiveTrackKinds,
  openCall,
  runThreePersonMeeting,
  startCall,
} from './support/calls.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { pickPeople } from './support/peoplePicker.js';

test('Acceptance check 9: Meeting', async ({ server, alice, openApp }) => {
  const page = await openApp(alice, { path: '/meetings' });
  await getButton(page, 'Book').click();
  await getField(page, 'Title').fill('Design review');
  await getField(page, 'Start time').fill('09:25');
  await getButton(page, 'Book').click();
  await expect(getButton(page, 'Join')).toBeDisabled();

  // The app reads the server's time as it reconnects, and then counts the last seconds by itself.
  await server.setTime('2027-03-01T09:14:56+01:00');
  server.disconnectSockets();
  await expect(getButton(page, 'Join')).toBeEnabled();
  await getButton(page, 'Join').click();
  await expect(getText(page, 'Nobody else is here.')).toBeVisible();
});

test('the host edits, then cancels, a booking', async ({ firm, alice, bob, openApp }) => {
  const { id } = await startCall(firm, alice, [bob], { start: '2027-03-02T10:00:00+01:00' });
  const page = await openApp(alice, { path: `/meetings/${id}` });
  await getButton(page, 'Edit').click();
  await getField(page, 'Start time').fill('15:00');
  await getButton(page, 'Save').click();
  await expect(page.getByText('15:00–15:30').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Cancel meeting').click();
  await getButton(page.getByRole('dialog'), 'Cancel meeting').click();
  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('Start now rings an invitee, who accepts', async ({ alice, bob, openApp }) => {
  const bobPage = await openApp(bob);
  const alicePage = await openApp(alice, { path: '/meetings/new?timing=now' });
  await alicePage.getByRole('radio', { name: 'Voice' }).click();
  await pickPeople(alicePage, 'Add people', [bob]);
  await getButton(alicePage, 'Start now').click();
  await expect(getText(alicePage, 'Ringing…')).toBeVisible();
  await getButton(bobPage.getByRole('dialog', { name: 'Incoming voice call' }), 'Accept').click();
  await expect(getTile(alicePage, bob)).toBeVisible();
  await expect(getSwitch(bobPage, 'Camera')).not.toBeChecked();
});

test('an open dialog gives way to an accepted call, and keeps its input', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  const page = await openApp(bob, { path: '/market' });
  await getButton(page, 'Request subscription').first().click();
  await getField(page, 'Reason').fill('Month end');
  await startCall(firm, alice, [bob], { mode: 'voice' });
  await getButton(page, 'Accept').click();
  await getButton(page, 'Leave').click();
  await expect(getField(page, 'Reason')).toHaveValue('Month end');
});

test('the caller is told of a declined call', async ({ firm, alice, bob, openApp }) => {
  const bobPage = await openApp(bob);
  const alicePage = await openCall(openApp, alice, await startCall(firm, alice, [bob], { mode: 'voice' }));
  await expect(getText(alicePage, 'Ringing…')).toBeVisible();
  await getButton(bobPage, 'Decline').click();
  await expect(getText(alicePage, 'Your call was declined.')).toBeVisible();
});

test('three browsers meet directly, and release their devices at the end', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  test.slow();
  const pages = await runThreePersonMeeting({ firm, alice, bob, openApp });
  const [alicePage, bobPage] = pages;
  await getButton(alicePage, 'Leave').click();
  await getButton(alicePage.getByRole('dialog'), 'End meeting').click();
  await expect(getText(bobPage, 'The meeting has ended.')).toBeVisible();
  for (const page of pages) {
    await expect.poll(() => listLiveTrackKinds(page)).toEqual([]);
    expect(await listConnections(page)).toEqual([]);
  }
});

offlineTest(
  'a host who goes offline comes back to one tile',
  async ({ server, firm, alice, bob, openApp }) => {
    const call = await startCall(firm, alice, [bob]);
    const [alicePage, bobPage] = await Promise.all([alice, bob].map((user) => openCall(openApp, user, call)));
    await expectMediaFlow([alicePage, bobPage], 1);
    await alicePage.context().setOffline(true);
    // Offline emulation leaves an open WebSocket connected.
    server.disconnectSockets();
    await expect(getText(alicePage, 'The connection was lost. Reconnecting…')).toBeVisible();
    await expect(getTile(bobPage, alice)).toHaveAccessibleName(/Reconnecting/);
    await alicePage.context().setOffline(false);
    await expectMediaFlow([alicePage, bobPage], 1);
    await expect(getTile(bobPage, alice).locator('video')).toHaveCount(1);
  },
);

test('a denied camera is explained, and the microphone still works', async ({ firm, alice, openApp }) => {
  const page = await openCall(openApp, alice, await startCall(firm, alice, []), { isCameraDenied: true });
  await expect(page.getByText('the camera is blocked')).toBeVisible();
  await expect(getSwitch(page, 'Camera')).not.toBeChecked();
  expect(await listLiveTrackKinds(page)).toEqual(['audio']);
});

test('a minimised call continues, and can be reopened', async ({ firm, alice, openApp }) => {
  const page = await openCall(openApp, alice, await startCall(firm, alice, [], { mode: 'voice' }));
  await expect(getSwitch(page, 'Mic')).toBeChecked();
  await getButton(page, 'Minimise the call').click();
  await expect(getText(page, 'In the call')).toBeVisible();
  expect(await listLiveTrackKinds(page)).toEqual(['audio']);
  await getButton(page, 'Return to the call').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
});
