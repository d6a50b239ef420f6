import { expect } from 'vitest';
import { LEAVE_INPUT, listRequestIds, test as baseTest } from '../../test/requestFixtures.js';

const DRAFT_INPUT = { ...LEAVE_INPUT, status: 'draft', reason: '' };

const test = baseTest.extend({
  draft: async ({ submitRequest }, provide) => provide(await submitRequest(DRAFT_INPUT)),
});

test('a draft is hidden from admins and its intended approvers', async ({ firm, bob, draft }) => {
  for (const user of [firm.admin, bob]) {
    await expect(user.get(draft.path)).rejects.toMatchObject({ status: 404 });
    expect(await listRequestIds(user, firm, 'view=all')).toEqual([]);
  }
});

test("a draft's files are hidden from admins", async ({ firm, alice, submitRequest }) => {
  const file = await alice.uploadFile('note.txt', 'private');
  await submitRequest({ ...DRAFT_INPUT, attachments: [file.id] });
  await expect(firm.admin.get(`/files/${file.id}`)).rejects.toMatchObject({ status: 404 });
});

test('a draft keeps its changes and its approvers', async ({ firm, alice, draft }) => {
  await alice.put(draft.path, { ...DRAFT_INPUT, subtype: 'sick', approverIds: [firm.admin.id] });
  expect(await alice.get(draft.path)).toMatchObject({
    status: 'draft',
    subtype: 'sick',
    draftApprovers: [{ userId: firm.admin.id }],
  });
});

test('a draft expense may lack an amount', async ({ submitRequest }) => {
  const draft = await submitRequest({ type: 'expense', status: 'draft', items: [{ category: 'meals' }] });
  expect(draft.items).toEqual([{ category: 'meals', amountCents: null }]);
});

test('submitting a draft starts its approval', async ({ firm, alice, bob, draft }) => {
  await alice.post(`${draft.path}/submit`, { ...LEAVE_INPUT, reason: 'Trip', approverIds: [bob.id] });
  expect(await listRequestIds(bob, firm, 'view=pending')).toEqual([draft.id]);
});

test('a refused submission leaves the draft as it was', async ({ alice, draft }) => {
  const submission = alice.post(`${draft.path}/submit`, { ...LEAVE_INPUT, reason: 'Trip' });
  await expect(submission).rejects.toMatchObject({ code: 'approverRequired' });
  expect(await alice.get(draft.path)).toMatchObject({ status: 'draft', reason: '' });
});

test('a deleted draft is gone', async ({ firm, alice, draft }) => {
  await alice.delete(draft.path);
  expect(await listRequestIds(alice, firm, 'view=submitted')).toEqual([]);
});

test('a submitted request can be neither changed nor deleted', async ({ alice, submitRequest }) => {
  const { path } = await submitRequest(LEAVE_INPUT);
  await expect(alice.put(path, DRAFT_INPUT)).rejects.toMatchObject({ status: 409 });
  await expect(alice.delete(path)).rejects.toMatchObject({ status: 409 });
});
