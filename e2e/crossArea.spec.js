import { createDirectChat } from '../server/test/chatFixtures.js';
import { createTicketDriver, setUpProvider } from '../server/test/ticketSetup.js';
import { chooseMessageAction, getMessageRow, sendText } from './support/chatPage.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

test('a message becomes a task with its text intact', async ({ firm, alice, bob, openApp }) => {
  const text = 'Read /docs/a%20b%2520c?page=1&q=a+b#top';
  const chat = await createDirectChat(firm, alice, bob);
  const page = await openApp(alice, { path: `/chats/${chat.id}` });
  await sendText(page, text);
  await expect(getButton(getMessageRow(page, text), 'Unread')).toBeVisible();
  await chooseMessageAction(page, text, 'Make a task');
  await getButton(page, 'Create').click();
  await expect(getField(page, 'Message')).toBeVisible();
  expect((await alice.get(`${firm.path}/tasks`)).items).toMatchObject([{ title: text }]);
});

test("an admin hands over a leaver's task and ticket", async ({ server, firm, alice, bob, openApp }) => {
  const provider = await setUpProvider(server);
  const ticketPath = await createTicketDriver({ firm, requester: alice, agent: provider.admin })('paid');
  const task = await alice.post(`${firm.path}/tasks`, { title: 'Order paper' });
  await alice.post(`${firm.path}/leave`);
  const page = await openApp(firm.admin, { path: '/notifications' });
  await getButton(page, /hand over/).click();
  await getButton(page, 'Hand over to').click();
  await page.getByRole('radio', { name: bob.name }).click();
  await getButton(page, 'Hand over 2 items').click();
  await expect(getText(page, 'There is nothing to hand over.')).toBeVisible();
  expect((await bob.get(`/tasks/${task.id}`)).assigneeId).toBe(bob.id);
  expect((await bob.get(ticketPath)).requesterId).toBe(bob.id);
});

test("a mail's link opens its record in the record's enterprise", async ({
  server,
  firm,
  alice,
  openApp,
}) => {
  const otherFirm = await server.createFirm({ name: 'Paris Co' });
  await alice.post('/enterprises/join', {
    inviteCode: (await otherFirm.admin.get(otherFirm.path)).inviteCode,
  });
  await otherFirm.admin.post(`${otherFirm.path}/tasks`, { title: 'Order paper', assigneeId: alice.id });
  const [mail] = await server.listMail(alice);
  const link = new URL(mail.text.match(/http\S+/)[0]);
  const page = await openApp(alice, { enterpriseId: firm.id, path: link.pathname + link.search });
  await expect(page.getByRole('heading', { name: 'Order paper' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Paris Co' })).toBeVisible();
});

test('a day of My attendance fills in the leave form', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/attendance?date=2027-03-17' });
  await getButton(page, 'Request leave').click();
  await expect(getField(page, 'Start')).toHaveValue('2027-03-17');
  await expect(getField(page, 'End')).toHaveValue('2027-03-17');
});
