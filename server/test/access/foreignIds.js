import { SIGNED_IN } from './roles.js';

/** For each value that a valid body uses, the values of the same kind that its sender may not use. */
const FOREIGN_NAMES = {
  ...Object.fromEntries(SIGNED_IN.map((role) => [role, ['outsider', 'removed']])),
  enterprise: ['foreignEnterprise'],
  department: ['foreignDepartment'],
  device: ['foreignDevice'],
  event: ['foreignEvent'],
  chat: ['foreignChat'],
  message: ['foreignMessage'],
  upload: ['foreignUpload'],
  agentUpload: ['foreignUpload', 'ticketFile'],
  taskFile: ['foreignUpload'],
};

/** Returns `[title, row, foreignName]` cases, each with one id in the row's body replaced by a foreign one. */
export function listForeignIdCases(rows) {
  return rows.flatMap((row) => {
    const bodyText = JSON.stringify(row.body ?? {});
    return [...bodyText.matchAll(/(?<="\$)\w+/g)].flatMap(({ 0: name, index }) =>
      (FOREIGN_NAMES[name] ?? []).map((foreignName) => {
        const body = JSON.parse(bodyText.slice(0, index) + foreignName + bodyText.slice(index + name.length));
        return [`${row.route} with ${foreignName} for ${name}`, { ...row, body }, foreignName];
      }),
    );
  });
}
