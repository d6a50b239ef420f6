import { getDepartmentKey } from '@daybench/rules/contacts/departmentTree';
import { buildSearchText } from '@daybench/rules/searchText';

const COLUMNS = `
  departments.id, enterprise_id AS enterpriseId, parent_id AS parentId, departments.name,
  sort_order AS "order", head_id AS headId`;
const FROM_SIBLINGS = 'FROM departments WHERE enterprise_id = :enterpriseId AND parent_id IS :parentId';

function addNameKeys(department) {
  return {
    ...department,
    nameKey: getDepartmentKey(department.name),
    searchText: buildSearchText([department.name]),
  };
}

export function createDepartmentStore(database) {
  const insertDepartment = database.prepare(`
    INSERT INTO departments (id, enterprise_id, parent_id, name, name_key, search_text, head_id, sort_order)
    VALUES (:id, :enterpriseId, :parentId, :name, :nameKey, :searchText, :headId,
      coalesce((SELECT max(sort_order) ${FROM_SIBLINGS}) + 1, 0))`);
  const updateDepartment = database.prepare(`
    UPDATE departments
    SET parent_id = :parentId, name = :name, name_key = :nameKey, search_text = :searchText, head_id = :headId
    WHERE id = :id`);
  const updateOrder = database.prepare(
    'UPDATE departments SET sort_order = :order WHERE id = :id AND sort_order != :order',
  );
  const clearHead = database.prepare(
    'UPDATE departments SET head_id = NULL WHERE enterprise_id = ? AND head_id = ?',
  );
  const deleteDepartment = database.prepare('DELETE FROM departments WHERE id = ?');
  const selectById = database.prepare(`SELECT ${COLUMNS} FROM departments WHERE id = ?`);
  const selectByName = database.prepare(`SELECT ${COLUMNS} ${FROM_SIBLINGS} AND name_key = :nameKey`);
  const selectSiblingIds = database
    .prepare(`SELECT id ${FROM_SIBLINGS} AND id != :id ORDER BY sort_order`)
    .pluck();
  const countDepartments = database
    .prepare('SELECT count(*) FROM departments WHERE enterprise_id = ?')
    .pluck();
  const selectAll = database.prepare(`
    SELECT ${COLUMNS}, users.name AS headName,
      (SELECT count(*) FROM memberships
       WHERE department_id = departments.id AND enterprise_id = :enterpriseId AND status = 'active') AS directMemberCount
    FROM departments LEFT JOIN users ON users.id = head_id
    WHERE enterprise_id = :enterpriseId ORDER BY sort_order`);

  return {
    insertDepartment: (department) => insertDepartment.run(addNameKeys(department)),
    updateDepartment: (department) => updateDepartment.run(addNameKeys(department)),
    saveOrder: (orderedIds) => orderedIds.forEach((id, order) => updateOrder.run({ id, order })),
    clearHead: (enterpriseId, userId) => clearHead.run(enterpriseId, userId),
    deleteDepartment: (id) => deleteDepartment.run(id),
    findDepartment: (id) => selectById.get(id),
    findByName: (department) => selectByName.get(addNameKeys(department)),
    listSiblingIds: (department) => selectSiblingIds.all(department),
    countDepartments: (enterpriseId) => countDepartments.get(enterpriseId),
    listDepartments: (enterpriseId) => selectAll.all({ enterpriseId }),
  };
}
