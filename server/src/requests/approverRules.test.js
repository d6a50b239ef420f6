import { expect } from 'vitest';
import { EXPENSE_INPUT, LEAVE_INPUT, test } from '../../test/requestFixtures.js';

const listApproverIds = (request) => request.steps.map((step) => step.approverId);

function setLeaveApprovers(firm, approvers, actor = firm.admin) {
  const steps = approvers.map((approver) => ({ kind: 'member', userId: approver.id }));
  return actor.put(`${firm.path}/approver-rules/leave`, { steps });
}

test('nobody approves their own request', async ({ alice, submitRequest }) => {
  await expect(submitRequest({ ...LEAVE_INPUT, approverIds: [alice.id] })).rejects.toMatchObject({
    code: 'selfApproval',
  });
});

test('the only member approves their own request, which waits for that', async ({ firm }) => {
  const request = await firm.admin.post(`${firm.path}/requests`, { ...LEAVE_INPUT, reason: 'Trip' });
  expect(request).toMatchObject({ status: 'pending', steps: [{ approverId: firm.admin.id }] });
});

test('the form is offered the last approvers of that type', async ({ firm, alice, bob, submitRequest }) => {
  await submitRequest(LEAVE_INPUT);
  await submitRequest({ ...EXPENSE_INPUT, approverIds: [firm.admin.id] });
  expect(await alice.get(`${firm.path}/request-defaults?type=leave`)).toMatchObject({
    approverSource: 'requester',
    approvers: [{ userId: bob.id }],
  });
});

test("a set chain replaces the requester's choice", async ({ firm, submitRequest }) => {
  await setLeaveApprovers(firm, [firm.admin]);
  expect(listApproverIds(await submitRequest(LEAVE_INPUT))).toEqual([firm.admin.id]);
});

test('the requester is dropped from a set chain', async ({ firm, alice, submitRequest }) => {
  await setLeaveApprovers(firm, [alice, firm.admin]);
  expect(listApproverIds(await submitRequest(LEAVE_INPUT))).toEqual([firm.admin.id]);
});

test('the requester picks when that empties the chain', async ({ firm, alice, bob, submitRequest }) => {
  await setLeaveApprovers(firm, [alice]);
  expect(listApproverIds(await submitRequest(LEAVE_INPUT))).toEqual([bob.id]);
});

test('a later rule leaves a submitted chain unchanged', async ({ firm, alice, bob, submitRequest }) => {
  const { path } = await submitRequest(LEAVE_INPUT);
  await setLeaveApprovers(firm, [firm.admin]);
  expect(listApproverIds(await alice.get(path))).toEqual([bob.id]);
});

test('a leaver is removed from the rules', async ({ firm, bob }) => {
  await setLeaveApprovers(firm, [bob]);
  await bob.post(`${firm.path}/leave`);
  const { items } = await firm.admin.get(`${firm.path}/approver-rules`);
  expect(items).toContainEqual({ type: 'leave', steps: [] });
});

test('only an admin sets a rule', async ({ firm, alice }) => {
  await expect(setLeaveApprovers(firm, [alice], alice)).rejects.toMatchObject({ status: 403 });
});

test('a rule cannot name an outsider', async ({ firm, outsider }) => {
  await expect(setLeaveApprovers(firm, [outsider])).rejects.toMatchObject({ code: 'notAMember' });
});

test("a step can be the head of the requester's department", async ({ firm, alice, submitRequest }) => {
  const carol = await firm.addMember('Carol');
  const department = await firm.admin.post(`${firm.path}/departments`, { name: 'Design', headId: carol.id });
  await firm.admin.patch(`${firm.path}/members/${alice.id}`, { departmentId: department.id });
  await firm.admin.put(`${firm.path}/approver-rules/leave`, { steps: [{ kind: 'departmentHead' }] });
  expect(listApproverIds(await submitRequest(LEAVE_INPUT))).toEqual([carol.id]);
});
