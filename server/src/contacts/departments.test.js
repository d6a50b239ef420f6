import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

const addDepartment = (firm, name, parent) =>
  firm.admin.post(`${firm.path}/departments`, { name, parentId: parent?.id });
const listDepartments = async (firm) => (await firm.admin.get(`${firm.path}/departments`)).items;
const moveMember = (firm, user, { id }) =>
  firm.admin.patch(`${firm.path}/members/${user.id}`, { departmentId: id });

test('a head count includes sub-departments', async ({ firm, alice, bob }) => {
  const sales = await addDepartment(firm, 'Sales');
  await moveMember(firm, alice, await addDepartment(firm, 'Export', sales));
  expect(await firm.admin.post(`/departments/${sales.id}/members`, { userIds: [bob.id] })).toMatchObject({
    memberCount: 2,
    directMemberCount: 1,
  });
});

test('members are listed by department', async ({ firm, alice }) => {
  const sales = await addDepartment(firm, 'Sales');
  await moveMember(firm, alice, sales);
  expect((await alice.get(`${firm.path}/members?departmentId=${sales.id}`)).items).toMatchObject([
    { userId: alice.id },
  ]);
  expect((await alice.get(`${firm.path}/members?departmentId=none`)).items).toMatchObject([
    { userId: firm.admin.id },
  ]);
});

test('departments cannot form a cycle', async ({ firm }) => {
  const sales = await addDepartment(firm, 'Sales');
  const asia = await addDepartment(firm, 'Asia', await addDepartment(firm, 'Export', sales));
  await expect(firm.admin.patch(`/departments/${sales.id}`, { parentId: asia.id })).rejects.toMatchObject({
    status: 422,
    code: 'departmentCycle',
  });
});

test('order moves a department among its siblings', async ({ firm }) => {
  await addDepartment(firm, 'Sales');
  await addDepartment(firm, 'Design');
  await firm.admin.patch(`/departments/${(await addDepartment(firm, 'Finance')).id}`, { order: 1 });
  expect((await listDepartments(firm)).map(({ name }) => name)).toEqual(['Sales', 'Finance', 'Design']);
});

test('siblings cannot share a name', async ({ firm }) => {
  await addDepartment(firm, 'Études');
  await expect(addDepartment(firm, 'ETUDES')).rejects.toMatchObject({
    status: 409,
    code: 'departmentExists',
  });
});

test('a department with a member cannot be deleted', async ({ firm, alice }) => {
  const sales = await addDepartment(firm, 'Sales');
  await moveMember(firm, alice, sales);
  await expect(firm.admin.delete(`/departments/${sales.id}`)).rejects.toMatchObject({
    code: 'departmentNotEmpty',
  });
});

test('a department with a sub-department cannot be deleted', async ({ firm }) => {
  const { parentId } = await addDepartment(firm, 'Export', await addDepartment(firm, 'Sales'));
  await expect(firm.admin.delete(`/departments/${parentId}`)).rejects.toMatchObject({
    code: 'departmentNotEmpty',
  });
});

test('a department whose members have left can be deleted', async ({ firm, alice }) => {
  const sales = await addDepartment(firm, 'Sales');
  await moveMember(firm, alice, sales);
  await alice.post(`${firm.path}/leave`);
  await firm.admin.delete(`/departments/${sales.id}`);
  expect(await listDepartments(firm)).toEqual([]);
});

test('a head who leaves is no longer the head', async ({ firm, alice }) => {
  await firm.admin.post(`${firm.path}/departments`, { name: 'Sales', headId: alice.id });
  await alice.post(`${firm.path}/leave`);
  expect(await listDepartments(firm)).toMatchObject([{ headId: null }]);
});

test("a member cannot be moved to another enterprise's department", async ({ server, firm, alice }) => {
  const foreignDepartment = await addDepartment(await server.createFirm(), 'Sales');
  await expect(moveMember(firm, alice, foreignDepartment)).rejects.toMatchObject({
    status: 422,
    code: 'unknownDepartment',
  });
});
