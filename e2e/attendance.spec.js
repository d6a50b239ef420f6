import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

const AWAY_POSITION = { lat: 45.769, lng: 4.84 };

test('Acceptance check 2: In-fence punch', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice);
  await getButton(page, 'Punch').click();
  await expect(getText(page, /^Inside the office area, 0 m/)).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'On time')).toBeVisible();
  expect((await alice.get(`${firm.path}/punches`)).items).toMatchObject([
    { kind: 'in', inFence: true, lateMin: 0 },
  ]);
});

test('Acceptance check 3: Field punch', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { position: AWAY_POSITION });
  await getButton(page, 'Punch').click();
  await expect(getText(page, /^Outside the office area, 1 km/)).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await getField(page, 'Field punch note').fill('Client visit');
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Field punch')).toBeVisible();
  expect((await alice.get(`${firm.path}/punches`)).items).toMatchObject([
    { inFence: false, note: 'Client visit' },
  ]);
});

test('denied location blocks the punch with a settings prompt', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/punch', position: null });
  await expect(getText(page, /Open the site settings/)).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

offlineTest('Retry after a lost answer punches once', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { path: '/punch' });
  async function dropAnswer(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/punches', dropAnswer, { times: 1 });
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.context().setGeolocation({ latitude: 45.7603, longitude: 4.84 });
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Punched in · On time')).toBeVisible();
  expect((await alice.get(`${firm.path}/punches`)).items).toHaveLength(1);
});

offlineTest(
  'a punch that never arrived is offered as a correction after a restart',
  async ({ server, alice, openApp }) => {
    const page = await openApp(alice, { path: '/punch' });
    await page.route('**/punches', (route) => route.abort());
    await getButton(page, 'Submit').click();
    await expect(getButton(page, 'Request correction')).toBeVisible();

    await server.setTime('2027-03-01T11:00:00+01:00');
    await page.goto('/');
    await getButton(page, 'Request correction').click();
    await expect(getField(page, 'Time')).toHaveValue(/^08:5[56]$/);
  },
);

test('an admin sets the office from their position', async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, { path: '/admin/office', position: AWAY_POSITION });
  await getButton(page, 'Use my position').click();
  await expect(getField(page, 'Latitude')).toHaveValue('45.769000');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Saved')).toBeVisible();
  expect((await firm.admin.get(firm.path)).geofence).toEqual({ ...AWAY_POSITION, radiusM: 200 });
});

test('an admin changes the working hours', async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, { path: '/admin/hours' });
  await getField(page, 'Work starts').fill('08:30');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'In · 08:30')).toBeVisible();
});
