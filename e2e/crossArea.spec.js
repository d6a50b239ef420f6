import { createDirectChat } from '../server/test/chatFixtures.js';
import { createTicketDriver, setUpProvider } from '../server/test/ticketSetup.js';
import { getTile } from './support/calls.js';
import { chooseMessageAction, getMessageRow, sendText } from './support/chatPage.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

async function joinSecondFirm(server, user) {
  const firm = await server.createFirm({ name: 'Paris Co' });
  await user.post('/enterprises/join', { inviteCode: (await firm.admin.get(firm.path)).inviteCode });
  return firm;
}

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
  const otherFirm = await joinSecondFirm(server, alice);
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

test("another enterprise's notification does not move an unsaved form there", async ({
  server,
  firm,
  alice,
  openApp,
}) => {
  const otherFirm = await joinSecondFirm(server, alice);
  const page = await openApp(alice, { enterpriseId: firm.id, path: '/tasks/new' });
  await getField(page, 'Title').fill('Lyon salaries');
  await expect.poll(() => [...server.context.realtime.getConnections(alice.id)].length).toBe(1);
  await otherFirm.admin.post(`${otherFirm.path}/tasks`, { title: 'Order paper', assigneeId: alice.id });
  await page
    .getByTestId('toast')
    .getByText(/Order paper/)
    .click();
  await expect(page.getByTestId('toast').getByText(/Save or close/)).toBeInViewport();
  await getButton(page, 'Create').click();
  await expect
    .poll(async () => (await alice.get(`${firm.path}/tasks`)).items)
    .toMatchObject([{ title: 'Lyon salaries' }]);
});

test("a visit on the schedule leads to its ticket's chat and remote session", async ({
  server,
  firm,
  alice,
  openApp,
}) => {
  const { admin: agent } = await setUpProvider(server);
  const path = await createTicketDriver({ firm, requester: alice, agent })('in_service');
  await agent.post(`${path}/visit`, { start: '2027-03-01T13:00:00Z' });
  const [customerPage, agentPage] = await Promise.all([openApp(alice), openApp(agent)]);
  await getButton(customerPage, /^Office printer/).click();
  await getButton(customerPage, 'Chat with the agent').click();
  await sendText(customerPage, 'The door code is 1234');

  await getButton(agentPage, /^Lyon Co · Office printer/).click();
  await getButton(agentPage, 'Chat with the customer').click();
  await expect(getMessageRow(agentPage, 'The door code is 1234')).toBeVisible();
  await agentPage.getByRole('link', { name: 'Open the ticket' }).click();
  await getButton(agentPage, 'Remote session').click();
  await getButton(customerPage, 'Accept').click();
  await expect(getTile(agentPage, alice)).toBeVisible();
});
