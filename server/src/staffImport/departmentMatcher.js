import {
  departmentNameSchema,
  MAX_DEPARTMENT_COUNT,
  MAX_DEPARTMENT_DEPTH,
} from '@daybench/rules/contacts/contactSchemas';
import { getDepartmentKey, listDepartmentPath } from '@daybench/rules/contacts/departmentTree';

const LEVEL_SEPARATOR_PATTERN = /[>＞›]/;

const getPathKey = (names) => JSON.stringify(names.map(getDepartmentKey));

/** Matches the department cells of a staff file with the existing `departments`. A path is an array of names. */
export function createDepartmentMatcher(departments) {
  const pathsByNameKey = new Map();
  const knownPathKeys = new Set();
  const addedPaths = [];

  for (const { id, name } of departments) {
    const path = listDepartmentPath(departments, id).map((department) => department.name);
    const nameKey = getDepartmentKey(name);
    pathsByNameKey.set(nameKey, [...(pathsByNameKey.get(nameKey) ?? []), path]);
    knownPathKeys.add(getPathKey(path));
  }

  /** A name stands for the top-level department of that name, or else the only one. Null if it is ambiguous. */
  function findPath(name) {
    const paths = pathsByNameKey.get(getDepartmentKey(name)) ?? [[name]];
    return paths.length === 1 ? paths[0] : (paths.find((path) => path.length === 1) ?? null);
  }

  /** `text` is null, a name, or a path such as 'Sales > Export'. Returns `{ departmentPath }` or `{ problem }`. */
  function matchDepartment(text) {
    const names = (text ?? '')
      .split(LEVEL_SEPARATOR_PATTERN)
      .map((name) => name.trim())
      .filter(Boolean);
    if (names.length === 0) return { departmentPath: [] };
    const firstPath = findPath(names[0]);
    if (!firstPath) return { problem: { code: 'ambiguousDepartment', values: { value: names[0] } } };
    const departmentPath = [...firstPath, ...names.slice(1)];
    const isValid =
      departmentPath.length <= MAX_DEPARTMENT_DEPTH &&
      names.every((name) => departmentNameSchema.safeParse(name).success);
    return isValid
      ? { departmentPath }
      : { problem: { code: 'invalidDepartment', values: { limit: MAX_DEPARTMENT_DEPTH } } };
  }

  /** Records the levels of `path` that do not exist yet. Returns false if the enterprise has no room for them. */
  function addPath(path) {
    const newPaths = path
      .map((_, index) => path.slice(0, index + 1))
      .filter((level) => !knownPathKeys.has(getPathKey(level)));
    if (departments.length + addedPaths.length + newPaths.length > MAX_DEPARTMENT_COUNT) return false;
    for (const newPath of newPaths) {
      knownPathKeys.add(getPathKey(newPath));
      addedPaths.push(newPath.join(' > '));
    }
    return true;
  }

  return { matchDepartment, addPath, listAddedPaths: () => addedPaths };
}
