import { createDirectChat, createGroup, sendMessage } from '../server/test/chatFixtures.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { pickPeople } from './support/peoplePicker.js';

const LONG_PRESS_MS = 1000;

async function chooseChatAction(page, title, actionName) {
  await getText(page, title).click({ delay: LONG_PRESS_MS });
  await getButton(page.getByRole('dialog'), actionName).click();
}

test('the filters and the search narrow the list', async ({ firm, alice, bob, openApp }) => {
  await sendMessage(bob, await createDirectChat(firm, alice, bob), 'Lunch?');
  await createGroup(firm, alice, [firm.admin], 'Éclairage');
  const page = await openApp(alice, { path: '/messages' });
  const titles = getText(page, new RegExp(`^(Éclairage|${bob.name})$`));
  for (const [name, title] of Object.entries({ Unread: bob.name, Groups: 'Éclairage', Direct: bob.name })) {
    await page.getByRole('radio', { name }).click();
    await expect(titles).toHaveText([title]);
  }
  await page.getByRole('radio', { name: 'All' }).click();
  await getField(page, 'Search chats and messages').fill('eclair');
  await expect(titles).toHaveText(['Éclairage']);
});

test('a pinned chat moves above a newer one, and a muted one is marked', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  await createGroup(firm, alice, [bob], 'Older');
  await createGroup(firm, alice, [bob], 'Newer');
  const page = await openApp(alice, { path: '/messages' });
  const getTop = async (title) => (await getText(page, title).boundingBox()).y;
  await chooseChatAction(page, 'Older', 'Pin to top');
  await expect.poll(async () => (await getTop('Older')) < (await getTop('Newer'))).toBe(true);
  await chooseChatAction(page, 'Newer', 'Mute');
  await expect(page.getByRole('img', { name: 'Muted' })).toBeVisible();
});

test('the members sheet renames a group, adds, removes and leaves', async ({
  firm,
  alice,
  bob,
  openApp,
  expectFailedRequest,
}) => {
  // The open conversation learns from a 404 that its reader has left.
  expectFailedRequest(/404.*\/chats\//);
  const group = await createGroup(firm, alice, [bob]);
  const page = await openApp(alice, { path: `/chats/${group.id}` });
  await getButton(page, 'Members').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Group name').fill('Launch');
  await getButton(page, 'Save').click();
  await pickPeople(page, 'Add', [firm.admin]);
  await expect(getButton(page, `Remove ${firm.admin.name}`)).toBeVisible();
  await getButton(page, `Remove ${bob.name}`).click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, `Remove ${bob.name}`)).toBeHidden();
  await getButton(page, 'Leave group').click();
  await getButton(page, 'Leave').click();
  await expect
    .poll(() => firm.admin.get(`/chats/${group.id}`))
    .toMatchObject({ title: 'Launch', memberIds: [firm.admin.id] });
  await expect(getField(page, 'Message')).toBeHidden();
});
