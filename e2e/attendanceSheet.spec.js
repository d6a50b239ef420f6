import { readFile } from 'node:fs/promises';
import { read as readWorkbook, utils as sheetUtils } from 'xlsx';
import { createAttendanceDriver } from '../server/test/attendanceDriver.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

test.use({ serverOptions: { isClockFrozen: true } });

const SHEET_PATH = '/admin/attendance?month=2027-03';

test('a corrected punch changes the monthly sheet', async ({ server, firm, alice, openApp }) => {
  const attendance = createAttendanceDriver(server, firm);
  await attendance.punchAt(alice, '03-01 09:00');
  await attendance.setTime('03-02 08:30');
  const adminPage = await openApp(firm.admin, { path: SHEET_PATH, viewport: { width: 1280, height: 900 } });
  const aliceRow = adminPage.getByRole('group', { name: 'Alice Moreau' });
  await expect(getButton(aliceRow, 'Missing punches 1')).toBeVisible();

  const page = await openApp(alice, { path: '/attendance' });
  await page.getByRole('button', { name: /1 March, Missing punch$/ }).click();
  await getButton(page, 'Request correction').click();
  await expect(getField(page, 'Time')).toHaveValue('18:00');
  await getField(page, 'Reason').fill('My phone was flat');
  await getButton(page, firm.admin.name).click();
  await getButton(page, 'Submit').click();
  await page.waitForURL(/requests\/[\da-f-]{36}/);
  await firm.admin.post(`${new URL(page.url()).pathname}/approve`);

  await expect(getButton(aliceRow, 'Missing punches 1')).toBeHidden();
  await getButton(aliceRow, 'Time worked 9 h').click();
  await expect(getText(adminPage, /09:00 – 18:00/)).toBeVisible();
});

test("the workbook holds the month's figures as typed cells", async ({ server, firm, alice, openApp }) => {
  await createAttendanceDriver(server, firm).recordLyonMarch(alice);
  await alice.post(`${firm.path}/leave`);
  const page = await openApp(firm.admin, { path: SHEET_PATH, timezoneId: 'America/Los_Angeles' });
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export').click()]);

  const workbook = readWorkbook(await readFile(await download.path()));
  const listRows = (sheetName, options) =>
    sheetUtils
      .sheet_to_json(workbook.Sheets[sheetName], options)
      .filter((row) => row.Name === 'Alice Moreau');
  expect(download.suggestedFilename()).toBe('Attendance 2027-03.xlsx');
  expect(listRows('Summary')).toMatchObject([
    {
      'Working days': 22,
      'Days present': 18.5,
      'Days of leave': 2.5,
      'Days absent': 1,
      'Minutes late': 14,
      'Overtime hours': 3.5,
      'Former member': 'Yes',
    },
  ]);
  expect(listRows('Daily detail', { raw: false })[2]).toMatchObject({
    Date: '2027-03-03',
    Status: 'Late',
    In: '09:12',
  });
  expect(listRows('Leave by type')).toMatchObject([{ 'Leave type': 'Annual leave', 'Days this month': 2.5 }]);
  expect(listRows('Leave requests')).toMatchObject([{ 'Approved by': 'Ada Admin' }]);
  expect(listRows('Overtime')).toContainEqual(
    expect.objectContaining({ 'Overtime hours': 2.5, Reason: '=1+1' }),
  );
  // 46456 is the serial number of 10 March 2027.
  expect(listRows('Open anomalies')).toMatchObject([{ Date: 46456, Status: 'Absent' }]);
});

test('an admin puts a member on a night shift', async ({ firm, alice, openApp }) => {
  const page = await openApp(firm.admin, { path: '/admin/shifts' });
  await getButton(page, 'New shift').click();
  await getField(page, 'Shift name').fill('Nights');
  await getField(page, 'Work starts').fill('22:00');
  await getField(page, 'Work ends').fill('06:00');
  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: /Alice Moreau/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, '22:00 – 06:00')).toBeVisible();
  expect((await alice.get(`${firm.path}/work-schedule`)).periods.at(-1)).toMatchObject({
    workStart: '22:00',
  });
});

test('an admin marks a day off on the calendar', async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, { path: '/admin/calendar' });
  await page.getByRole('button', { name: /29 March, Working day$/ }).click();
  await page.getByRole('radio', { name: /^Day off/ }).click();
  await expect(page.getByRole('button', { name: /29 March, Day off$/ })).toBeVisible();
});
