import { MAX_DEPARTMENT_COUNT } from '@daybench/rules/contacts/contactSchemas';
import { MAX_INVITATION_COUNT } from '@daybench/rules/invitations/invitationSchemas';
import { iterateInTimeSlices } from '../platform/timeSlices.js';
import { getTranslator } from '../platform/translator.js';
import { createDepartmentMatcher } from './departmentMatcher.js';

/**
 * Compares the rows of a staff file with the enterprise, and saves nothing. Each returned row has a `status`:
 * 'problem', or that of `invitations.getPersonStatus`. Only 'new' rows are to be invited.
 */
export async function planImport(services, { user, enterpriseId, fileRows, locale }) {
  const translate = getTranslator(locale);
  const describeProblem = ({ code, values }) => ({
    code,
    message: translate([`importProblems.${code}`, `errors.${code}`], values),
  });
  const matcher = createDepartmentMatcher(services.departments.listDepartments(enterpriseId));
  let invitationCount = services.invitations.countInvitations(enterpriseId);

  /** Counts one more person towards the enterprise's limits, or returns the problem of the one that is reached. */
  function reserveRoom(departmentPath) {
    if (invitationCount >= MAX_INVITATION_COUNT)
      return { code: 'tooManyInvitations', values: { limit: MAX_INVITATION_COUNT } };
    if (!matcher.addPath(departmentPath))
      return { code: 'tooManyDepartments', values: { limit: MAX_DEPARTMENT_COUNT } };
    invitationCount += 1;
    return null;
  }

  function planRow(row) {
    const { departmentPath, problem } = matcher.matchDepartment(row.department);
    const problems = problem ? [...row.problems, problem] : [...row.problems];
    const personStatus = problems.length === 0 && services.invitations.getPersonStatus(enterpriseId, row);
    const limitProblem = personStatus === 'new' && reserveRoom(departmentPath);
    if (limitProblem) problems.push(limitProblem);
    const status = problems.length > 0 ? 'problem' : personStatus;
    return { ...row, departmentPath, problems: problems.map(describeProblem), status };
  }

  const rows = [];
  for await (const row of iterateInTimeSlices(fileRows)) rows.push(planRow(row));

  const newRows = rows.filter(({ status }) => status === 'new');
  const emailCount = newRows.filter(({ email }) => email).length;
  const mailCount = Math.min(emailCount, services.invitationMail.countRemainingMail(user, enterpriseId));
  const summary = {
    newCount: newRows.length,
    problemCount: rows.filter(({ status }) => status === 'problem').length,
    unmailedCount: newRows.length - mailCount,
    unreachableCount: services.codes.isSmsEnabled ? 0 : newRows.length - emailCount,
    newDepartments: matcher.listAddedPaths(),
  };
  return { rows, summary };
}
