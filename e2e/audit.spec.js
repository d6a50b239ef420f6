import { unzipSync } from 'fflate';
import { downloadFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

test("an admin exports the firm's records, and the admin log shows it", async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, { path: '/admin' });
  await getText(page, 'Export records').click();
  const { name, buffer } = await downloadFile(page, 'Download ZIP file');
  expect(name).toBe('Lyon Co 2027-03-01.zip');
  expect(Object.keys(unzipSync(buffer))).toContain('Members.csv');

  await getButton(page, 'Back').click();
  await getText(page, 'Admin log').click();
  await expect(getText(page, 'Records exported')).toBeVisible();
});
