import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

test('a map pin leads to a ticket with that station', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { path: '/stations' });
  await expect(getButton(page, /^Lyon East station/)).toBeVisible();
  await page.frameLocator('iframe').getByTitle('Lyon East station').click();
  await expect(getButton(page, /^Lyon Centre station/)).toBeVisible();
  await getButton(page, 'New ticket').click();
  await getField(page, 'Device').fill('Laptop');
  await getField(page, 'Problem').fill('The screen is cracked');
  await getButton(page, 'Send ticket').click();

  await expect(getText(page, 'Ticket #1')).toBeVisible();
  await expect(getText(page, 'Lyon East station')).toBeVisible();
  expect((await alice.get(`${firm.path}/tickets`)).items).toMatchObject([{ stationId: 'lyon-east' }]);
});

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
