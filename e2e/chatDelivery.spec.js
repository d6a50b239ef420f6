import { createDirectChat, fillChat, listMessages } from '../server/test/chatFixtures.js';
import { getClockIcon, getMessageRow, sendText } from './support/chatPage.js';
import { CONNECTION_FAILURE, expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const PHOTO_PATH = `${import.meta.dirname}/../dev/sample/files/pendant-lamps.jpg`;

test('Acceptance check 6: Chat from request', async ({ firm, alice, bob, openApp }) => {
  const request = await alice.post(`${firm.path}/requests`, {
    type: 'leave',
    subtype: 'sick',
    start: '2027-03-09T09:00:00+01:00',
    end: '2027-03-09T18:00:00+01:00',
    reason: 'Surgery',
    approverIds: [bob.id, firm.admin.id],
  });
  const page = await openApp(alice, { path: `/requests/${request.id}` });
  await getButton(page, 'Start group chat').click();
  await sendText(page, 'About my request');
  await getButton(page, 'Back').click();
  await getButton(page, 'Start group chat').click();
  await expect(getButton(getMessageRow(page, 'About my request'), '2 unread')).toBeVisible();
  await getButton(page, 'Members').click();
  for (const { name } of [alice, bob, firm.admin])
    await expect(getText(page.getByRole('dialog'), name)).toBeInViewport();
  expect((await bob.get('/chats')).items).toMatchObject([{ title: alice.name, sourceId: request.id }]);
});

for (const messageCount of [1, 500]) {
  test(`Acceptance check 7: Read status, in a chat of ${messageCount}`, async ({
    server,
    firm,
    alice,
    bob,
    openApp,
  }) => {
    const chat = await createDirectChat(firm, alice, bob);
    await fillChat(server, alice, chat, messageCount - 1);
    const alicePage = await openApp(alice, { path: `/chats/${chat.id}` });
    const bobPage = await openApp(bob, { path: '/messages' });
    await sendText(alicePage, 'Lunch?');
    await expect(getText(bobPage, 'Lunch?')).toBeVisible();
    await expect(getButton(getMessageRow(alicePage, 'Lunch?'), 'Unread')).toBeInViewport();
    await getText(bobPage, 'Lunch?').click();
    await expect(getMessageRow(bobPage, 'Lunch?')).toBeInViewport();
    await expect(getButton(getMessageRow(alicePage, 'Lunch?'), 'Read')).toBeVisible({ timeout: 5000 });
    if (messageCount > 1) await getButton(bobPage, '500 new messages').click();
    await expect(getText(bobPage, 'New messages')).toBeInViewport();
  });

  test(`Acceptance check 8: Queued message, in a chat of ${messageCount}`, async ({
    server,
    firm,
    alice,
    bob,
    openApp,
    expectFailedRequest,
  }) => {
    expectFailedRequest(CONNECTION_FAILURE);
    const chat = await createDirectChat(firm, alice, bob);
    await fillChat(server, bob, chat, messageCount - 1);
    const page = await openApp(alice, { path: '/messages' });
    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/conversation/')));
    await page.context().setOffline(true);
    await getText(page, bob.name).click();
    await sendText(page, 'From the train');
    await expect(getClockIcon(page)).toBeInViewport();
    await page.context().setOffline(false);
    await expect(getButton(getMessageRow(page, 'From the train'), 'Unread')).toBeVisible();
    expect((await listMessages(bob, chat))[0]).toMatchObject({
      body: 'From the train',
      sequence: messageCount,
    });
  });
}

test('a photo that fails shows Retry, survives a reload and is then sent once', async ({
  firm,
  alice,
  bob,
  openApp,
  expectFailedRequest,
}) => {
  expectFailedRequest(CONNECTION_FAILURE);
  const chat = await createDirectChat(firm, alice, bob);
  const page = await openApp(alice, { path: `/chats/${chat.id}` });
  await page.route('**/api/v1/files', (route) => route.abort());
  await getButton(page, 'Add photos or files').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.waitForEvent('requestfailed');
  await sendText(page, 'The entrance');
  await expect(getClockIcon(page)).toHaveCount(2);

  await page.reload();
  await expect(getButton(page, 'Retry')).toHaveCount(2, { timeout: 20_000 });
  await page.unrouteAll();
  await getButton(page, 'Retry').first().click();
  await expect(getButton(page, 'Unread')).toHaveCount(2);
  expect(await listMessages(bob, chat)).toMatchObject([
    { body: 'The entrance' },
    { attachment: { kind: 'image', width: 800 } },
  ]);
});
