import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

test('two people take a task from creation to done, with a comment', async ({ alice, bob, openApp }) => {
  const bobPage = await openApp(bob);
  const alicePage = await openApp(alice, { path: '/tasks' });
  await getButton(alicePage, 'New task').click();
  await getField(alicePage, 'Title').fill('Order paper');
  await getButton(alicePage, /^Assignee/).click();
  await alicePage.getByRole('dialog').getByText(bob.name).click();
  await getField(alicePage, 'Due date').fill('2027-03-02');
  await getButton(alicePage, 'Add an item').click();
  await getField(alicePage, 'Item 1').fill('Count the stock');
  await getButton(alicePage, 'Create').click();
  await getButton(alicePage, /^Order paper/).click();
  await getField(alicePage, 'Comment').fill('A draft that must stay');

  await getButton(bobPage, 'Open tasks: 1').click();
  await getButton(bobPage, /^Order paper.*Tomorrow, 18:00/).click();
  await getButton(bobPage, 'Start').click();
  await bobPage.getByRole('checkbox', { name: 'Count the stock' }).click();
  await getField(bobPage, 'Comment').fill('Ten reams are on their way');
  await getButton(bobPage, 'Send comment').click();
  await expect(getField(bobPage, 'Comment')).toHaveValue('');
  await getButton(bobPage, 'Mark as done').click();

  await expect(getText(alicePage, 'Bob Petit completed the task')).toBeVisible();
  await expect(getText(alicePage, 'Ten reams are on their way')).toBeVisible();
  await expect(alicePage.getByRole('checkbox', { name: 'Count the stock' })).toBeChecked();
  await expect(getField(alicePage, 'Comment')).toHaveValue('A draft that must stay');
});

test('the creator edits a task, then deletes it', async ({ firm, alice, openApp, expectFailedRequest }) => {
  const { id } = await alice.post(`${firm.path}/tasks`, { title: 'Order paper' });
  // The socket event of the deletion can reload the task before its screen has closed.
  expectFailedRequest(new RegExp(`404.*/tasks/${id}`));
  const page = await openApp(alice, { path: '/tasks' });
  await getButton(page, 'Order paper').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit or reassign').click();
  await getField(page, 'Title').fill('Order toner');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Order toner' })).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this task?' }), 'Delete').click();
  await expect(getText(page, 'No tasks — create one')).toBeVisible();
});

test('a task is ticked while the tick of another is still on its way', async ({ firm, alice, openApp }) => {
  const slowTask = await alice.post(`${firm.path}/tasks`, { title: 'Order paper' });
  await alice.post(`${firm.path}/tasks`, { title: 'Order toner' });
  const page = await openApp(alice, { path: '/tasks' });
  await page.route(`**/api/v1/tasks/${slowTask.id}`, () => {});
  await page.getByRole('checkbox', { name: 'Order paper' }).click();
  await page.getByRole('checkbox', { name: 'Order toner' }).click();
  await expect(page.getByRole('checkbox', { name: 'Order toner' })).toBeChecked();
});
