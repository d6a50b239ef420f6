import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { buildCsv, buildStaffRows, buildWorkbook, editWorkbookPart } from '../../test/staffFiles.js';

function importFile(firm, content, query = '') {
  return firm.admin.uploadFile('staff.csv', content, `${firm.path}/members/import${query}`);
}

async function countRecords(firm) {
  const countItems = async (name) => (await firm.admin.get(`${firm.path}/${name}?limit=200`)).items.length;
  return { invitations: await countItems('invitations'), departments: await countItems('departments') };
}

test('a dry run saves nothing', async ({ firm }) => {
  const preview = await importFile(firm, buildCsv(buildStaffRows(2)), '?dryRun=true');
  expect(preview).toMatchObject({ newCount: 2, newDepartments: ['Études', 'Ventes'] });
  expect(await countRecords(firm)).toEqual({ invitations: 0, departments: 0 });
});

test('importing twice adds nothing', async ({ firm }) => {
  await importFile(firm, buildCsv(buildStaffRows(60)));
  expect(await importFile(firm, buildWorkbook({ Staff: buildStaffRows(60) }))).toMatchObject({ newCount: 0 });
  expect(await countRecords(firm)).toEqual({ invitations: 60, departments: 4 });
});

test('a row past the limit of departments is a problem, and later rows are still read', async ({ firm }) => {
  const rows = Array.from({ length: 1001 }, (_, index) => [`person${index}@example.fr`, `Team ${index}`]);
  const content = buildCsv([['Email', 'Department'], ...rows, ['jo@example.fr', 'Team 0']]);
  expect((await importFile(firm, content, '?dryRun=true')).items.slice(-3)).toMatchObject([
    { status: 'new' },
    { status: 'problem', problems: [{ message: 'An enterprise can have at most 1,000 departments.' }] },
    { status: 'new' },
  ]);
});

test('a row past the limit of open invitations is a problem', async ({ server, firm }) => {
  const { services, write } = server.context;
  const person = { email: null, name: null, title: null, departmentId: null };
  const people = Array.from({ length: 9999 }, (_, index) => ({
    ...person,
    phone: `+336399${10_000 + index}`,
  }));
  await write(() => services.invitations.addInvitations(firm.admin, firm.id, people));
  expect((await importFile(firm, 'Email\njo@example.fr\nal@example.fr')).items).toMatchObject([
    { status: 'new' },
    { status: 'problem', problems: [{ code: 'tooManyInvitations' }] },
  ]);
});

test("local phone numbers are read in the country of the enterprise's time zone", async ({ server }) => {
  const firm = await server.createFirm({ timeZone: 'Asia/Taipei' });
  expect((await importFile(firm, '手機\n0912345678', '?dryRun=true')).items).toMatchObject([
    { phone: '+886912345678' },
  ]);
});

test('members, former members and rows with a problem are not invited', async ({ firm, alice, bob }) => {
  await firm.admin.delete(`${firm.path}/members/${bob.id}`);
  const { items } = await importFile(firm, ['Email', alice.email, bob.email, 'jo@'].join('\n'));
  expect(items).toMatchObject([
    { status: 'member' },
    { status: 'former' },
    { status: 'problem', row: 4, problems: [{ message: '“jo@” is not an e-mail address.' }] },
  ]);
  expect((await countRecords(firm)).invitations).toBe(0);
});

test('a department is matched by name at any level, or created from a path', async ({ firm }) => {
  const sales = await firm.admin.post(`${firm.path}/departments`, { name: 'Sales' });
  await firm.admin.post(`${firm.path}/departments`, { name: 'Export', parentId: sales.id });
  await importFile(firm, 'Email,Department\na@example.fr,EXPORT\nb@example.fr,Sales > Retail');
  expect(
    (await firm.admin.get(`${firm.path}/departments`)).items.filter(({ parentId }) => parentId === sales.id),
  ).toMatchObject([{ name: 'Export' }, { name: 'Retail' }]);
});

test('a CSV file with a million empty rows is read within the memory limit', async ({ firm }) => {
  const content = `Name;Email\r\nJo;jo@example.fr\r\n${';\r\n'.repeat(1_000_000)}`;
  expect(await importFile(firm, content)).toMatchObject({ newCount: 1 });
});

test('a workbook that outgrows the memory limit is refused, and the next file is read', async ({ firm }) => {
  const workbook = editWorkbookPart(buildWorkbook({ Staff: [['Email']] }), 'xl/styles.xml', (xml) =>
    xml.replace('</cellXfs>', `${'<xf/>'.repeat(4_000_000)}$&`),
  );
  await expect(importFile(firm, workbook)).rejects.toMatchObject({
    status: 413,
    code: 'staffFileTooComplex',
  });
  expect(await importFile(firm, 'Email\njo@example.fr')).toMatchObject({ newCount: 1 });
});

test("the parser's refusal reaches the caller with its message", async ({ firm }) => {
  await expect(importFile(firm, 'Jo')).rejects.toMatchObject({
    status: 422,
    fields: { file: expect.stringContaining('No header row') },
  });
});

test('a member may not import', async ({ firm, alice }) => {
  await expect(importFile({ ...firm, admin: alice }, 'Email')).rejects.toMatchObject({ status: 403 });
});
