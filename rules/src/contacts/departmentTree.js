// `departments` is the flat list of an enterprise's `{ id, parentId, name }`, with siblings in display order.

/** Two names with the same key, which ignores case, accents, width and spacing, are the same department. */
export function getDepartmentKey(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s'’]/g, '');
}

export function listChildDepartments(departments, parentId) {
  return departments.filter((department) => department.parentId === parentId);
}

/** Lists the departments from the top level down to `departmentId`, inclusive. */
export function listDepartmentPath(departments, departmentId) {
  const department = departments.find(({ id }) => id === departmentId);
  return department ? [...listDepartmentPath(departments, department.parentId), department] : [];
}

/** Lists the departments below `parentId` depth first. Its children have a `depth` of 1. */
export function listDescendants(departments, parentId, depth = 1) {
  return listChildDepartments(departments, parentId).flatMap((child) => [
    { ...child, depth },
    ...listDescendants(departments, child.id, depth + 1),
  ]);
}
