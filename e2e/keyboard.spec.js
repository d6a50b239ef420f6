import { WIDE_VIEWPORT } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';

const MAX_TAB_PRESSES = 60;

async function tabTo(control) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

/** Reaches `control` with the Tab key, checks that it shows the focus, and presses `key` on it. */
async function activateControl(control, key) {
  await tabTo(control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await control.page().keyboard.press(key);
}

for (const key of ['Space', 'Enter']) {
  test(`${key} works a checkbox, a switch, a tab and a radio button`, async ({ firm, openApp }) => {
    const page = await openApp(firm.admin, { path: '/admin/hours', viewport: WIDE_VIEWPORT });
    for (const control of [page.getByRole('checkbox', { name: 'Sat' }), page.getByRole('switch')]) {
      const wasChecked = await control.isChecked();
      await activateControl(control, key);
      await expect(control).toBeChecked({ checked: !wasChecked });
    }
    await activateControl(getButton(page, 'Save'), key);
    await expect(getButton(page, 'Save')).toBeHidden();

    await activateControl(getTab(page, /^Me$/), key);
    await activateControl(getButton(page, /Appearance/), key);
    await activateControl(page.getByRole('radio', { name: 'Dark' }), key);
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
}

test('a dialog takes the focus, and Escape gives it back', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await tabTo(getField(page, 'Title'));
  await page.keyboard.type('Order paper');
  await activateControl(getButton(page, 'Back'), 'Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(getText(page, 'Keep editing')).toBeHidden();
  await expect(getButton(page, 'Back')).toBeFocused();
});

test('Tab follows the rows of a list after a row is added above them', async ({ firm, alice, openApp }) => {
  const addTask = (title, due) => alice.post(`${firm.path}/tasks`, { title, due });
  await addTask('Later task', '2027-03-20T12:00:00Z');
  const page = await openApp(alice, { path: '/tasks' });
  await expect(getText(page, 'Later task')).toBeVisible();
  await addTask('Sooner task', '2027-03-10T12:00:00Z');
  await getButton(page, /Sooner task/).focus();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveAccessibleName(/Later task/);
});
