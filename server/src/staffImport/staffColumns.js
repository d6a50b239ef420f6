import { buildSearchText } from '@daybench/rules/searchText';

export const MAX_HEADER_ROW = 50;
// The width of a spreadsheet.
const MAX_HEADER_COLUMN = 16_384;
const MAX_LISTED_COLUMN_COUNT = 50;
const MAX_LABEL_LENGTH = 80;

// Where several columns hold one field, the one whose label comes first here is preferred.
const LABELS_BY_FIELD = {
  name: `full name, employee name, staff name, display name, nom complet, nom et prénom, prénom et nom, nom prénom,
    prénom nom, nom du salarié, 姓名, 员工姓名, 員工姓名, 中文姓名, name, employee, salarié, collaborateur, employé,
    员工, 員工, 名称, 名稱`,
  givenName: 'first name, given name, forename, prénom, prénoms, 名, 名字',
  familyName: "last name, family name, surname, nom, noms, nom de famille, nom d'usage, 姓, 姓氏",
  email: `work email, business email, email professionnel, mail professionnel, adresse email professionnelle,
    email pro, mail pro, 企业邮箱, 工作邮箱, 公司邮箱, 公司信箱, email, email address, mail, courriel, mél,
    adresse email, adresse mail, adresse courriel, adresse électronique, adresse de messagerie, 邮箱, 电子邮箱,
    电子邮件, 邮件, 邮箱地址, 邮件地址, 电子邮件地址, 电邮, 電子郵件, 電子信箱, 電子郵箱, 電子郵件地址,
    電子郵件信箱, 信箱, 郵箱, 郵件, 電郵`,
  phone: `mobile, mobile phone, mobile number, cell, cell phone, portable, téléphone portable, téléphone mobile,
    tél portable, tél mobile, numéro de portable, n° de portable, 手机, 手机号, 手机号码, 移动电话, 手機, 手機號,
    手機號碼, 行動電話, phone, phone number, phone no, work phone, telephone, telephone number, tel,
    numéro de téléphone, n° de téléphone, n° téléphone, n° tél, 电话, 电话号码, 联系电话, 電話, 電話號碼, 聯絡電話,
    連絡電話`,
  department: `department, department name, dept, service, département, 部门, 所属部门, 所在部门, 部门名称, 部門,
    所屬部門, 部門名稱, 單位, division, pôle, team, équipe`,
  title: `job title, position, job, poste, intitulé du poste, intitulé de poste, fonction, emploi, 职位, 职务, 岗位,
    职称, 職稱, 職位, 職務, title, titre, role`,
};

const toLabelKey = (label) => buildSearchText([label]);

const COLUMNS_BY_LABEL_KEY = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) =>
    labels.split(',').map((label, rank) => [toLabelKey(label), { field, rank }]),
  ),
);

/** Also recognises a label with a remark, such as 'E-mail (required)', and a bilingual one, such as '姓名 Name'. */
function matchLabel(label) {
  if (!label || label.length > MAX_LABEL_LENGTH) return undefined;
  const bareLabel = label.normalize('NFKC').replace(/\(.*\)/, '');
  const chineseLabel = bareLabel.replace(/\P{Script=Han}/gu, '');
  return (
    COLUMNS_BY_LABEL_KEY.get(toLabelKey(bareLabel)) ?? COLUMNS_BY_LABEL_KEY.get(toLabelKey(chineseLabel))
  );
}

function readHeaderRow(cells, rowIndex) {
  const columns = cells
    .slice(0, MAX_HEADER_COLUMN)
    .map((label, index) => ({ ...matchLabel(label), label: label.trim(), index }));
  return {
    rowIndex,
    columns: columns.filter(({ field }) => field).sort((first, second) => first.rank - second.rank),
    ignoredColumns: columns
      .filter(({ field, label }) => !field && label)
      .slice(0, MAX_LISTED_COLUMN_COUNT)
      .map(({ label }) => label.slice(0, MAX_LABEL_LENGTH)),
  };
}

/**
 * Finds the row that names the most fields, an e-mail address or a phone number among them.
 * Returns `{ rowIndex, columns: [{ field, index }], ignoredColumns }`, or undefined.
 */
export function findHeader(rows) {
  return rows
    .slice(0, MAX_HEADER_ROW)
    .map(readHeaderRow)
    .filter(({ columns }) => columns.some(({ field }) => field === 'email' || field === 'phone'))
    .sort((first, second) => second.columns.length - first.columns.length)[0];
}
