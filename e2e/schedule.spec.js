import { WIDE_VIEWPORT } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { pickPeople } from './support/peoplePicker.js';

const getAgenda = (page) => page.getByRole('region');

/** Reloads `page` with a clock that the test can move, and waits for its first calls. */
async function installPageClock(page) {
  await page.clock.install();
  await page.reload({ waitUntil: 'networkidle' });
}

async function advanceClocks(server, page, instant) {
  const durationMs = Date.parse(instant) - server.clock.now();
  await server.advanceTime(durationMs);
  await page.clock.fastForward(durationMs);
}

test('two people take an event from invitation through its reminder to its group chat', async ({
  server,
  firm,
  alice,
  bob,
  openApp,
}) => {
  await bob.post(`${firm.path}/events`, {
    title: 'Dentist',
    start: '2027-03-01T09:30:00Z',
    end: '2027-03-01T10:30:00Z',
  });
  const bobPage = await openApp(bob);
  await installPageClock(bobPage);
  const alicePage = await openApp(alice, { path: '/events/new' });
  await getField(alicePage, 'Title').fill('Design review');
  await getField(alicePage, 'Start time').fill('10:00');
  await pickPeople(alicePage, 'Add people', [bob]);
  await expect(getText(alicePage, 'Bob Petit is busy at that time.')).toBeVisible();
  await getButton(alicePage, 'Create').click();

  await getButton(bobPage, /^Design review.*10:00–11:00/).click();
  await getButton(bobPage, 'Accept').click();
  await expect(getText(alicePage, 'Accepted')).toBeVisible();
  await expect(getText(bobPage, 'Accepted')).toBeVisible();

  await advanceClocks(server, bobPage, '2027-03-01T09:50:05+01:00');
  await expect(bobPage.getByTestId('toast')).toContainText(/Design review · Monday 1 March/);
  expect((await server.listMail(bob)).at(-1).subject).toMatch(/^Reminder: Design review/);

  await getButton(alicePage, 'Start group chat').click();
  await expect(alicePage).toHaveURL(/\/chats\//);
  await getButton(bobPage, 'Start group chat').click();
  await expect(bobPage).toHaveURL(alicePage.url());
});

test('the owner moves one occurrence of a series, and its meeting follows', async ({
  firm,
  alice,
  openApp,
}) => {
  const input = {
    title: 'Weekly sync',
    start: '2027-03-02T09:00:00Z',
    end: '2027-03-02T10:00:00Z',
    repeat: 'weekly',
  };
  await alice.post(`${firm.path}/events`, input);
  const page = await openApp(alice, { path: '/schedule?date=2027-03-02' });
  await getButton(page, /^Weekly sync/).click();
  await getButton(page, 'Attach meeting').click();
  await getButton(page.getByRole('dialog'), 'Video meeting').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'This date only').click();
  await getField(page, 'Start time').fill('15:00');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Video meeting.*Tomorrow, 15:00/)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getAgenda(page)).toContainText('15:00–16:00');
  await getButton(page, /^Tuesday 9 March/).click();
  await expect(getAgenda(page)).toContainText('10:00–11:00');
});

test('both views show an event across midnight on the day when clocks change', async ({
  firm,
  alice,
  openApp,
}) => {
  const input = {
    title: 'Night install',
    start: '2027-03-27T22:00:00+01:00',
    end: '2027-03-28T04:00:00+02:00',
  };
  await alice.post(`${firm.path}/events`, input);
  const page = await openApp(alice, { path: '/schedule?date=2027-03-27', viewport: WIDE_VIEWPORT });
  await expect(getButton(page, 'Night install From 22:00')).toHaveCount(2);

  await getButton(page, 'Sunday 28 March, 1 entry').click();
  const entries = getButton(page, 'Night install Until 04:00');
  await expect(entries).toHaveCount(2);
  await expect(getButton(page, /^Add an event at/)).toHaveCount(23);
  const blockBox = await entries.last().boundingBox();
  const hourBox = await getButton(page, 'Add an event at 04:00').boundingBox();
  expect(blockBox.y + blockBox.height).toBeCloseTo(hourBox.y, 0);
});

test('an all-day event keeps its date in another time zone', async ({ alice, openApp }) => {
  const shanghaiPage = await openApp(alice, {
    path: '/events/new?date=2027-03-10',
    timezoneId: 'Asia/Shanghai',
  });
  await getField(shanghaiPage, 'Title').fill('Trade fair');
  await shanghaiPage.getByRole('switch', { name: 'All day' }).click();
  await getButton(shanghaiPage, 'Create').click();
  await expect(shanghaiPage.getByRole('heading', { name: 'Trade fair' })).toBeVisible();

  const losAngelesPage = await openApp(alice, {
    path: '/schedule?date=2027-03-01',
    timezoneId: 'America/Los_Angeles',
  });
  await expect(getButton(losAngelesPage, /1 entry$/)).toHaveAccessibleName('Wednesday 10 March, 1 entry');
});

test('the Workbench moves to the new day by itself', async ({ server, firm, alice, openApp }) => {
  await alice.post(`${firm.path}/punches`, { kind: 'in', lat: 45.76, lng: 4.84 });
  await alice.post(`${firm.path}/events`, {
    title: 'Site visit',
    start: '2027-03-02T09:00:00Z',
    end: '2027-03-02T10:00:00Z',
  });
  const page = await openApp(alice);
  await installPageClock(page);
  await expect(getAgenda(page)).toContainText('Nothing planned');
  await expect(getText(page, 'On time')).toBeVisible();

  await advanceClocks(server, page, '2027-03-02T07:00:00+01:00');
  await expect(getAgenda(page)).toContainText('Site visit');
  await expect(getText(page, 'On time')).toBeHidden();
});

test('an admin finishes the set-up by keeping the defaults', async ({ firm, openApp }) => {
  const page = await openApp(firm.admin);
  await getButton(page, /^Keep: Requesters choose/).click();
  await expect(getText(page, '2 of 4')).toBeVisible();
  await getButton(page, /^Keep: Monday to Friday/).click();
  await expect(getText(page, '3 of 4')).toBeVisible();
  await firm.addMember('Alice Moreau');
  await expect(getText(page, 'Set up your enterprise')).toBeHidden();
});
