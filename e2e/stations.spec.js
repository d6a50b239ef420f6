import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

test("the map labels places in the user's language and credits its data", async ({ firm, openApp }) => {
  const member = await firm.addMember('陈伟', { locale: 'zh-Hans' });
  const page = await openApp(member, { path: '/stations', position: { lat: 48.85, lng: 2.35 } });
  const map = page.frameLocator('iframe');
  await expect(getText(map, '巴黎')).toBeVisible();
  await expect(getText(map, /OpenStreetMap contributors/)).toBeVisible();
});

test('stations are listed without location', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/stations', position: null });
  await expect(getText(page, /^Allow location to sort/)).toBeVisible();
  await expect(getButton(page, 'Directions')).toBeVisible();
});
