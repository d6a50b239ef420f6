import { MAX_DEPARTMENT_COUNT } from '@daybench/rules/contacts/contactSchemas';
import { FieldError } from '../platform/errors.js';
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
    message: translate(`importProblems.${code}`, values),
  });
  const departments = services.departments.listDepartments(enterpriseId);
  const matcher = createDepartmentMatcher(departments);

  function planRow(row) {
    const { departmentPath, problem } = matcher.matchDepartment(row.department);
    const problems = problem ? [...row.problems, problem] : row.problems;
    const status = problems.length > 0 ? 'problem' : services.invitations.getPersonStatus(enterpriseId, row);
    if (status === 'new') matcher.addPath(departmentPath);
    return { ...row, departmentPath, problems: problems.map(describeProblem), status };
  }

  const rows = [];
  for await (const row of iterateInTimeSlices(fileRows)) rows.push(planRow(row));

  const newRows = rows.filter(({ status }) => status === 'new');
  const newDepartments = matcher.listAddedPaths();
  if (departments.length + newDepartments.length > MAX_DEPARTMENT_COUNT)
    throw new FieldError('file', 'tooManyDepartments', { limit: MAX_DEPARTMENT_COUNT });
  services.invitations.assertCapacity(enterpriseId, newRows.length);
  const emailCount = newRows.filter(({ email }) => email).length;
  const mailCount = Math.min(emailCount, services.invitationMail.countRemainingMail(user, enterpriseId));
  const summary = {
    newCount: newRows.length,
    problemCount: rows.filter(({ status }) => status === 'problem').length,
    unmailedCount: newRows.length - mailCount,
    unreachableCount: services.codes.isSmsEnabled ? 0 : newRows.length - emailCount,
    newDepartments,
  };
  return { rows, summary };
}
