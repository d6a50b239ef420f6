import { MAX_DEPARTMENT_COUNT, MAX_DEPARTMENT_DEPTH } from '@daybench/rules/contacts/contactSchemas';
import { listDepartmentPath, listDescendants } from '@daybench/rules/contacts/departmentTree';
import { ConflictError, FieldError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createDepartmentStore } from './departmentStore.js';

export function createDepartmentService({ database, hooks, services }) {
  const store = createDepartmentStore(database);

  hooks.on('member.left', ({ enterpriseId, userId }) => store.clearHead(enterpriseId, userId));

  /** Each department's `memberCount` includes the departments below it. */
  function listDepartments(enterpriseId) {
    const departments = store.listDepartments(enterpriseId).map((row) => ({ ...row, memberCount: 0 }));
    const departmentsById = new Map(departments.map((department) => [department.id, department]));
    for (const department of departments) {
      for (let node = department; node; node = departmentsById.get(node.parentId))
        node.memberCount += department.directMemberCount;
    }
    return departments;
  }

  /** Not paged: a tree is of use only whole, and its size is limited. */
  function viewDepartments(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return { items: listDepartments(enterpriseId), next: null };
  }

  /** Guards an optional id from a request body. */
  function assertDepartment(enterpriseId, departmentId, fieldPath) {
    if (departmentId && store.findDepartment(departmentId)?.enterpriseId !== enterpriseId)
      throw new FieldError(fieldPath, 'unknownDepartment');
  }

  function requireEditableDepartment(user, departmentId) {
    const department = store.findDepartment(departmentId);
    if (!department) throw new NotFoundError();
    services.members.requireAdmin(user, department.enterpriseId);
    return department;
  }

  function validateDepartment({ id, enterpriseId, parentId, name, headId }) {
    assertDepartment(enterpriseId, parentId, 'parentId');
    if (headId) services.members.assertActiveMembers(enterpriseId, [headId], 'headId');
    const departments = store.listDepartments(enterpriseId);
    const ancestors = listDepartmentPath(departments, parentId);
    if (ancestors.some((ancestor) => ancestor.id === id)) throw new FieldError('parentId', 'departmentCycle');
    const subtreeDepth = Math.max(0, ...listDescendants(departments, id).map(({ depth }) => depth));
    if (ancestors.length + 1 + subtreeDepth > MAX_DEPARTMENT_DEPTH)
      throw new FieldError('parentId', 'departmentTooDeep', { limit: MAX_DEPARTMENT_DEPTH });
    const namesake = store.findByName({ enterpriseId, parentId, name });
    if (namesake && namesake.id !== id) throw new ConflictError('departmentExists', { name: namesake.name });
  }

  function insertDepartment(department) {
    if (store.countDepartments(department.enterpriseId) >= MAX_DEPARTMENT_COUNT)
      throw new ConflictError('tooManyDepartments', { limit: MAX_DEPARTMENT_COUNT });
    store.insertDepartment(department);
    return department;
  }

  function publishDepartment({ id, enterpriseId }) {
    services.directory.publishDirectoryUpdate(enterpriseId);
    return listDepartments(enterpriseId).find((department) => department.id === id);
  }

  function createDepartment(user, enterpriseId, { name, parentId = null, headId = null }) {
    services.members.requireAdmin(user, enterpriseId);
    const department = { id: createId(), enterpriseId, parentId, name, headId };
    validateDepartment(department);
    return publishDepartment(insertDepartment(department));
  }

  /** Returns the id of the department at the path `names`, and creates its missing levels. */
  function ensureDepartmentPath(enterpriseId, names) {
    let parentId = null;
    for (const name of names) {
      const department = { enterpriseId, parentId, name, headId: null };
      parentId = (store.findByName(department) ?? insertDepartment({ ...department, id: createId() })).id;
    }
    return parentId;
  }

  /** `changes.order` is the index among the siblings. Without it, a moved department goes last. */
  function updateDepartment(user, departmentId, changes) {
    const previous = requireEditableDepartment(user, departmentId);
    const department = { ...previous, ...changes };
    validateDepartment(department);
    store.updateDepartment(department);
    const hasMoved = department.parentId !== previous.parentId;
    if (hasMoved) store.saveOrder(store.listSiblingIds(previous));
    const siblingIds = store.listSiblingIds(department);
    const index = changes.order ?? (hasMoved ? siblingIds.length : previous.order);
    store.saveOrder(siblingIds.toSpliced(index, 0, departmentId));
    return publishDepartment(department);
  }

  function deleteDepartment(user, departmentId) {
    const { enterpriseId } = requireEditableDepartment(user, departmentId);
    const departments = listDepartments(enterpriseId);
    const department = departments.find(({ id }) => id === departmentId);
    if (department.memberCount > 0 || departments.some(({ parentId }) => parentId === departmentId))
      throw new ConflictError('departmentNotEmpty');
    store.deleteDepartment(departmentId);
    store.saveOrder(store.listSiblingIds(department));
    services.directory.publishDirectoryUpdate(enterpriseId);
    return department;
  }

  function moveMembers(user, departmentId, userIds) {
    const department = requireEditableDepartment(user, departmentId);
    services.members.assertActiveMembers(department.enterpriseId, userIds, 'userIds');
    for (const userId of userIds)
      services.memberships.applyChanges(department.enterpriseId, userId, { departmentId });
    return publishDepartment(department);
  }

  /** Returns the id of the head of the department of `userId`, or undefined. */
  function findHeadId(enterpriseId, userId) {
    const departmentId = services.members.findMember(enterpriseId, userId)?.departmentId ?? null;
    return store.findDepartment(departmentId)?.headId ?? undefined;
  }

  return {
    listDepartments,
    assertDepartment,
    ensureDepartmentPath,
    findHeadId,
    viewDepartments,
    createDepartment,
    updateDepartment,
    deleteDepartment,
    moveMembers,
  };
}
