import { expect, offlineTest } from './support/fixtures.js';
import { getButton, getTab, getText } from './support/locators.js';

offlineTest('offline, only the first failed load shows a toast', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/approvals' });
  const toast = page.getByTestId('toast');
  await expect(getText(page, 'Nothing is waiting for your decision.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, 'You are offline')).toBeVisible();

  await getTab(page, 'Submitted by me').click();
  await toast.click();
  await Promise.all([page.waitForEvent('requestfailed'), getTab(page, 'Done').click()]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await toast.count()).toBe(0);
});
