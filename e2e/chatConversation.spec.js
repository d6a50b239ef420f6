import {
  createDirectChat,
  createGroup,
  fillChat,
  listMessages,
  markRead,
  sendMessage,
} from '../server/test/chatFixtures.js';
import { WIDE_VIEWPORT } from './support/browser.js';
import { chooseMessageAction, getMessageRow, sendText } from './support/chatPage.js';
import { chooseFile, downloadFile, PHOTO_PATH } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { pickPeople } from './support/peoplePicker.js';

/** Scrolls to an end of the loaded rows, and returns how far the row there moves when the next page arrives. */
function measurePageShift(page, end) {
  return page.getByTestId('message-list').evaluate(async (viewport, endName) => {
    const getEndRow = () => viewport.firstChild[endName === 'top' ? 'firstChild' : 'lastChild'];
    const row = getEndRow();
    viewport.scrollTop = endName === 'top' ? -viewport.scrollHeight : 0;
    // A person's scrolling arrives together with its event, while a script's event waits for the next frame.
    viewport.dispatchEvent(new Event('scroll'));
    const initialBottom = row.getBoundingClientRect().bottom;
    while (getEndRow() === row) await new Promise(requestAnimationFrame);
    return Math.abs(row.getBoundingClientRect().bottom - initialBottom);
  }, end);
}

test('a new group: mention, reply, react, edit, forward and delete', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  const directChat = await createDirectChat(firm, alice, firm.admin);
  const page = await openApp(alice, { path: '/messages', viewport: WIDE_VIEWPORT });
  const dialog = page.getByRole('dialog');
  await getButton(page, 'New chat').click();
  await getButton(page, 'New group').click();
  await getField(page, 'Group name').fill('Launch');
  await pickPeople(page, 'Add people', [bob]);
  await getButton(page, 'Create').click();

  await getField(page, 'Message').fill('Ready @b');
  await getButton(page, bob.name).click();
  await page.keyboard.press('Enter');
  await getButton(page, '1 unread').click();
  await expect(dialog.getByRole('group', { name: '1 unread' })).toContainText(bob.name);
  await getButton(dialog, 'Close').click();
  const [group] = (await bob.get('/chats')).items;
  expect(group).toMatchObject({ title: 'Launch', isMentioned: true });

  await sendMessage(bob, group, 'Which day?');
  await chooseMessageAction(page, 'Which day?', 'Reply');
  await sendText(page, 'Monday');
  await expect(getButton(page, '1 unread')).toHaveCount(2);
  await chooseMessageAction(page, 'Monday', 'Edit');
  await getField(dialog, 'Message').fill('Tuesday');
  await getButton(dialog, 'Save').click();
  await getText(page.getByRole('listitem'), 'Tuesday').click();
  await dialog.getByRole('checkbox', { name: '👍' }).click();
  await expect(page.getByRole('checkbox', { name: '👍 1' })).toBeChecked();
  expect((await listMessages(bob, group))[0]).toMatchObject({
    body: 'Tuesday',
    replyTo: { body: 'Which day?' },
  });

  await chooseMessageAction(page, 'Tuesday', 'Forward');
  await getText(dialog, firm.admin.name).click();
  await expect.poll(() => listMessages(firm.admin, directChat)).toMatchObject([{ body: 'Tuesday' }]);
  await chooseMessageAction(page, 'Tuesday', 'Delete');
  await getButton(dialog, 'Delete').click();
  await expect(getMessageRow(page, 'Message deleted')).toBeVisible();
});

test('search jumps to a hit, and pages load around it without a jump', async ({
  server,
  firm,
  alice,
  bob,
  openApp,
}) => {
  const chat = await createDirectChat(firm, alice, bob);
  await fillChat(server, bob, chat, 400);
  await sendMessage(bob, chat, '请把报销单发给我');
  await fillChat(server, alice, chat, 200);
  const page = await openApp(alice, { path: '/messages' });
  await getField(page, 'Search chats and messages').fill('报销');
  await page.getByRole('button', { name: /请把\s*报销/ }).click();
  await expect(getMessageRow(page, '请把报销单发给我')).toBeInViewport();

  for (const end of [...Array(7).fill('top'), 'bottom', 'bottom']) {
    expect(await measurePageShift(page, end)).toBeLessThanOrEqual(2);
  }
  await expect(page.getByRole('listitem')).toHaveCount(200);
  await getButton(page, 'Latest messages').click();
  await expect(getButton(getMessageRow(page, 'Message 200'), 'Unread')).toBeInViewport();
});

test('the composer respects input methods, keeps its draft and records voice', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  const chat = await createGroup(firm, alice, [bob]);
  const page = await openApp(alice, { path: `/chats/${chat.id}` });
  const input = getField(page, 'Message');
  await input.focus();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: 'hao', selectionStart: 3, selectionEnd: 3 });
  await devTools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devTools.send('Input.insertText', { text: '好' });
  await sendMessage(bob, chat, 'Still there?');
  await expect(getMessageRow(page, 'Still there?')).toBeVisible();
  await page.reload();
  await expect(input).toHaveValue('好');
  await input.press('Enter');

  await getButton(page, 'Record a voice message').click();
  await expect(page.getByText(/Recording 0:0[2-9]/)).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getButton(page, '1 unread')).toHaveCount(2);
  await getButton(page, 'Play the voice message').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  expect(await listMessages(bob, chat)).toMatchObject([
    { attachment: { kind: 'voice', type: 'audio/wav' } },
    { body: '好' },
    { body: 'Still there?' },
  ]);
});

test('days and new messages each get a line', async ({ server, firm, alice, bob, openApp }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await markRead(alice, await sendMessage(bob, chat, 'Seen'));
  await server.setTime('2027-03-02T09:00:00+01:00');
  await sendMessage(bob, chat, 'Unseen');
  const page = await openApp(alice, { path: `/chats/${chat.id}` });
  await expect(page.getByTestId('message-list')).toHaveText(/Yesterday.*Seen.*Today.*New messages.*Unseen/);
});

test('Copy puts a message on the clipboard', async ({ firm, alice, bob, openApp }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await sendMessage(bob, chat, 'Door code 4821');
  const page = await openApp(alice, { path: `/chats/${chat.id}` });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await chooseMessageAction(page, 'Door code 4821', 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Door code 4821');
});

test('a received file downloads, and a photo opens full screen', async ({ firm, alice, bob, openApp }) => {
  const path = `/chats/${(await createDirectChat(firm, alice, bob)).id}`;
  const file = { name: '报价.txt', mimeType: 'text/plain', buffer: Buffer.from('120 EUR') };
  const senderPage = await openApp(alice, { path });
  await getButton(senderPage, 'Add photos or files').click();
  await chooseFile(senderPage, 'Choose files', file);
  await getButton(senderPage, 'Add photos or files').click();
  await chooseFile(senderPage, 'Choose photos', PHOTO_PATH);
  await expect(getButton(senderPage, 'Unread')).toHaveCount(2);

  const page = await openApp(bob, { path });
  expect(await downloadFile(page, /报价/)).toEqual({ name: file.name, buffer: file.buffer });
  await getButton(page, /\.jpg$/).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: /\.jpg$/ })).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});
