import { createDirectChat, fillChat, listMessages } from '../server/test/chatFixtures.js';
import { getClockIcon, getMessageRow, sendText } from './support/chatPage.js';
import { chooseFile, PHOTO_PATH } from './support/files.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

for (const messageCount of [1, 500]) {
  test(`Acceptance check 6: Chat from request, in a chat of ${messageCount}`, async ({
    server,
    firm,
    alice,
    bob,
    openApp,
  }) => {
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
    await expect(getField(page, 'Message')).toBeVisible();
    await fillChat(server, bob, (await bob.get('/chats')).items[0], messageCount - 1);
    await sendText(page, 'About my request');
    await getButton(page, 'Back').click();
    await getButton(page, 'Start group chat').click();
    await expect(getButton(getMessageRow(page, 'About my request'), '2 unread')).toBeVisible();
    await getButton(page, 'Members').click();
    for (const { name } of [alice, bob, firm.admin])
      await expect(getText(page.getByRole('dialog'), name)).toBeInViewport();
    expect((await bob.get('/chats')).items).toMatchObject([{ title: alice.name, sourceId: request.id }]);
  });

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

  offlineTest(
    `Acceptance check 8: Queued message, in a chat of ${messageCount}`,
    async ({ server, firm, alice, bob, openApp }) => {
      const chat = await createDirectChat(firm, alice, bob);
      await fillChat(server, bob, chat, messageCount - 1);
      const page = await openApp(alice, { path: '/messages' });
      await page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.includes('/conversation/')),
      );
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
    },
  );
}

offlineTest(
  'a photo that fails shows Retry, survives a reload and is then sent once',
  async ({ firm, alice, bob, openApp }) => {
    const chat = await createDirectChat(firm, alice, bob);
    const page = await openApp(alice, { path: `/chats/${chat.id}` });
    // An upload that hangs uses up no tries, however long the next steps take.
    await page.route('**/api/v1/files*', () => {});
    await getButton(page, 'Add photos or files').click();
    const upload = page.waitForRequest('**/api/v1/files*');
    await chooseFile(page, 'Choose photos', PHOTO_PATH);
    await upload;
    await sendText(page, 'The entrance');
    await expect(getClockIcon(page)).toHaveCount(2);

    await page.route('**/api/v1/files*', (route) => route.abort());
    await page.reload();
    await expect(getButton(page, 'Retry')).toHaveCount(2, { timeout: 20_000 });
    await page.unrouteAll();
    await getButton(page, 'Retry').first().click();
    await expect(getButton(page, 'Unread')).toHaveCount(2);
    expect(await listMessages(bob, chat)).toMatchObject([
      { body: 'The entrance' },
      { attachment: { kind: 'image', width: 800 } },
    ]);
  },
);
