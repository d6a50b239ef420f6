import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { buildWorkbook, editWorkbookPart, FIRST_SHEET_PART } from '../../test/staffFiles.js';
import { parseStaffFile } from './staffFileParser.js';

const parseFile = (content, options) => parseStaffFile(Buffer.from(content), { country: 'FR', ...options });
const parseRows = async (content, options) => (await parseFile(content, options)).rows;

const FRENCH_LIST =
  'Nom;E-mail;Téléphone;Service;Poste\r\nHélène Lecœur;helene@example.fr;06 39 98 12 34;Études;Cheffe\r\n';
const HELENE = {
  name: 'Hélène Lecœur',
  email: 'helene@example.fr',
  phone: '+33639981234',
  department: 'Études',
  title: 'Cheffe',
  problems: [],
};

describe('CSV', () => {
  test.each([
    ['UTF-8', FRENCH_LIST],
    ['UTF-8 with a byte order mark', `\ufeff${FRENCH_LIST}`],
    ['Windows-1252', iconv.encode(FRENCH_LIST, 'windows-1252')],
    ['tab-separated UTF-16', iconv.encode(FRENCH_LIST.replaceAll(';', '\t'), 'utf-16')],
    ['a sep= line', `sep=;\r\n${FRENCH_LIST}`],
    ['a title with commas and quotes', `"Lumière" SARL, personnel, 2027\n\n${FRENCH_LIST}`],
    ['empty rows', `${FRENCH_LIST};;;;\r\n\r\n`],
    ['CR line endings', FRENCH_LIST.replaceAll('\n', '')],
  ])('a French list is read from %s', async (_, content) => {
    expect(await parseRows(content)).toMatchObject([HELENE]);
  });

  test('a list from China is read from GBK', async () => {
    const content = iconv.encode(
      '员工花名册,,,\r\n部门,姓名,手机号,职位\r\n销售部,陈伟,138 0013 8000,经理\r\n',
      'gbk',
    );
    expect(await parseRows(content, { country: 'CN' })).toMatchObject([
      { row: 3, name: '陈伟', phone: '+8613800138000', department: '销售部', title: '经理' },
    ]);
  });

  test('a list from Taiwan is read from Big5', async () => {
    const content = iconv.encode(
      '姓名,電子郵件,行動電話,部門,職稱\r\n許雅婷,hsu@example.tw,0912-345-678,會計部,專員\r\n',
      'big5',
    );
    expect(await parseRows(content, { country: 'TW' })).toMatchObject([
      {
        name: '許雅婷',
        email: 'hsu@example.tw',
        phone: '+886912345678',
        department: '會計部',
        title: '專員',
      },
    ]);
  });

  test('a chosen encoding replaces the detected one', async () => {
    expect(await parseRows(iconv.encode(FRENCH_LIST, 'macintosh'), { encoding: 'macintosh' })).toMatchObject([
      HELENE,
    ]);
  });

  test('a first accent late in the file is read', async () => {
    const content = `Name,Email,Notes\nJo,jo@example.fr,${'note '.repeat(50_000)}\nZoé,zoe@example.fr,`;
    expect((await parseRows(content))[1].name).toBe('Zoé');
  });

  test('an unclosed quote is refused with its row', async () => {
    await expect(parseFile('Name,Email\n"Jo,jo@example.fr\nAl,al@example.fr')).rejects.toMatchObject({
      code: 'unbalancedQuote',
      values: { row: 2 },
    });
  });

  test('a file without a header is refused', async () => {
    await expect(parseFile('Jo,jo@example.fr')).rejects.toMatchObject({ code: 'staffHeaderMissing' });
  });

  test('5,001 rows are refused', async () => {
    await expect(parseFile(`Email\n${'jo@example.fr\n'.repeat(5001)}`)).rejects.toMatchObject({
      code: 'tooManyStaffRows',
    });
  });
});

describe('columns and cells', () => {
  test.each([
    ['Nom;Prénom;Courriel\nDubois;Hélène;a@example.fr', 'Hélène Dubois'],
    ['姓,名,邮箱\n陈,伟,a@example.fr', '陈伟'],
    ['姓名 Name,E-mail (required)\n陈伟,a@example.fr', '陈伟'],
    ['Name,First name,Email\nJo March,Jo,a@example.fr', 'Jo March'],
  ])('%j gives the name %s', async (content, name) => {
    expect(await parseRows(content)).toMatchObject([{ name, email: 'a@example.fr' }]);
  });

  test.each(['13800138001.0', '"13,800,138,001"', '1.3800138001E+10', '="13800138001"', "'13800138001"])(
    'the phone number %s is read',
    async (cell) => {
      expect(await parseRows(`Phone\n${cell}`, { country: 'CN' })).toMatchObject([
        { phone: '+8613800138001' },
      ]);
    },
  );

  test('a row of totals is not a person', async () => {
    expect(await parseRows(`${FRENCH_LIST}Total;;639981234;;`)).toMatchObject([HELENE]);
  });

  test('a mobile number is preferred to a landline', async () => {
    expect(await parseRows('Téléphone;Portable\n04 65 71 00 00;06.39.98.12.34')).toMatchObject([
      { phone: '+33639981234' },
    ]);
  });

  test("a manager's address is an ignored column", async () => {
    expect(await parseFile('Manager email,Email\nboss@example.fr,jo@example.fr')).toMatchObject({
      rows: [{ email: 'jo@example.fr' }],
      ignoredColumns: ['Manager email'],
    });
  });

  test.each([
    ['Jo,jo@example,', 'invalidEmail'],
    ['Jo,,06 39', 'invalidPhone'],
    ['Jo,,1.3812346E+10', 'roundedPhone'],
    ['Jo,-,', 'identifierMissing'],
    ['Jo,AL@example.fr,', 'duplicateRow'],
    [`${'J'.repeat(81)},jo@example.fr,`, 'textTooLong'],
  ])('the row %s has the problem %s', async (line, code) => {
    const rows = await parseRows(`Name,Email,Phone\nAl,al@example.fr,\n\n${line}`);
    expect(rows[1]).toMatchObject({ row: 4, problems: [{ code }] });
  });
});

describe('workbooks', () => {
  const staffSheet = [
    ['Liste du personnel'],
    [],
    ['Service', 'Nom', 'Poste', 'Portable', 'Courriel'],
    ['Études', 'Hélène Lecœur', 'Cheffe', 639981234, 'helene@example.fr'],
  ];

  test('the first sheet with a header is read, numeric phone numbers included', async () => {
    expect(await parseRows(buildWorkbook({ Notes: [['Read me']], Lyon: staffSheet }))).toEqual([
      { ...HELENE, row: 4 },
    ]);
  });

  const editSheet = (editXml) =>
    editWorkbookPart(buildWorkbook({ Lyon: staffSheet }), FIRST_SHEET_PART, editXml);

  test.each([
    ['a namespace prefix', (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x=')],
    ['indentation', (xml) => xml.replaceAll('><', '>\n  <')],
    ['empty rows', (xml) => xml.replace('<row r="3"', '<row r="2" ht="9"/>$&')],
    [
      'formatting in its last row',
      (xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="A1048576"/></row>$&'),
    ],
  ])('a sheet with %s is read', async (_, editXml) => {
    expect(await parseRows(editSheet(editXml))).toEqual([{ ...HELENE, row: 4 }]);
  });

  test('text that ends like a closing tag is read', async () => {
    expect(await parseRows(editSheet((xml) => xml.replace('Cheffe', '&lt;/row>')))).toMatchObject([
      { title: '</row>' },
    ]);
  });

  test('a workbook with a line end after it is read', async () => {
    const content = Buffer.concat([buildWorkbook({ Lyon: staffSheet }), Buffer.from('\r\n')]);
    expect(await parseRows(content)).toMatchObject([HELENE]);
  });

  test('every row of a long sheet is read whole', async () => {
    const names = Array.from({ length: 5000 }, (_, index) => `陈伟 Éloi ${index}`);
    const workbook = buildWorkbook({
      Staff: [['姓名', '邮箱'], ...names.map((name) => [name, 'a@example.cn'])],
    });
    expect((await parseRows(workbook)).map(({ name }) => name)).toEqual(names);
  });

  test.each([
    ['is cut off', (xml) => xml.slice(0, xml.indexOf('<row r="4"'))],
    ['leaves its last row open', (xml) => xml.replace('</row></sheetData>', '</sheetData>')],
  ])('a sheet that %s is refused', async (_, editXml) => {
    await expect(parseFile(editSheet(editXml))).rejects.toMatchObject({ code: 'unreadableWorkbook' });
  });

  test('a chart sheet is skipped', async () => {
    const workbook = editWorkbookPart(
      buildWorkbook({ Chart: [], Lyon: staffSheet }),
      'xl/_rels/workbook.xml.rels',
      (xml) => xml.replace('relationships/worksheet', 'relationships/chartsheet'),
    );
    expect(await parseRows(workbook)).toMatchObject([HELENE]);
  });

  test('another sheet can be chosen', async () => {
    const workbook = buildWorkbook({ Lyon: staffSheet, Paris: [['Email'], ['jo@example.fr']] });
    expect(await parseFile(workbook, { sheet: 'Paris' })).toMatchObject({
      sheets: ['Lyon', 'Paris'],
      rows: [{ email: 'jo@example.fr' }],
    });
  });

  test('an archive that is not a workbook is refused', async () => {
    await expect(parseFile(zipSync({ 'content.xml': strToU8('<a/>') }))).rejects.toMatchObject({
      code: 'unreadableWorkbook',
    });
  });
});
