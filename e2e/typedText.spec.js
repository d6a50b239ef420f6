import { expect, test } from './support/fixtures.js';
import { getButton, getField } from './support/locators.js';

test("a task's unsent comment survives a reload", async ({ firm, alice, openApp }) => {
  const { id } = await alice.post(`${firm.path}/tasks`, { title: 'Order paper' });
  const page = await openApp(alice, { path: `/tasks/${id}` });
  await getField(page, 'Comment').fill('Ten reams');
  await page.reload();
  await expect(getField(page, 'Comment')).toHaveValue('Ten reams');
});

test('an unsent question survives leaving the Help chat', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/it' });
  await getButton(page, 'Help chat').click();
  await getField(page, 'Message').fill('The printer shows');
  await getButton(page, 'Back').click();
  await getButton(page, 'Help chat').click();
  await expect(getField(page, 'Message')).toHaveValue('The printer shows');
});

test('Escape asks before it drops the input of a dialog', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/market' });
  await getButton(page, 'Request subscription').first().click();
  await getField(page, 'Reason').fill('Month end takes two days');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Reason')).toHaveValue('Month end takes two days');
});
