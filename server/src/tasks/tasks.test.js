import { expect } from 'vitest';
import { test as baseTest, listNotificationTexts } from '../../test/scheduleFixtures.js';

const DUE = '2027-03-05T17:00:00.000Z';

const test = baseTest.extend({
  task: async ({ firm, alice, bob }, provide) => {
    const input = {
      title: 'Order paper',
      assigneeId: bob.id,
      due: DUE,
      checklist: [{ text: 'Count stock' }],
    };
    const task = await alice.post(`${firm.path}/tasks`, input);
    await provide({ ...task, path: `/tasks/${task.id}` });
  },
});

test('an unrelated colleague cannot see a task', async ({ firm, task }) => {
  const colleague = await firm.addMember('Carol');
  await expect(colleague.get(task.path)).rejects.toMatchObject({ status: 404 });
});

test('an unrelated colleague cannot read its comments', async ({ firm, task }) => {
  const colleague = await firm.addMember('Carol');
  await expect(colleague.get(`${task.path}/activity`)).rejects.toMatchObject({ status: 404 });
});

test('a task cannot be assigned to an outsider', async ({ alice, outsider, task }) => {
  await expect(alice.patch(task.path, { assigneeId: outsider.id })).rejects.toMatchObject({ status: 422 });
});

test('a status change keeps every other field', async ({ bob, task }) => {
  const { title, due, checklist } = task;
  expect(await bob.patch(task.path, { status: 'doing' })).toMatchObject({
    status: 'doing',
    title,
    due,
    checklist,
  });
});

test('the assignee cannot edit', async ({ bob, task }) => {
  await expect(bob.patch(task.path, { due: null })).rejects.toMatchObject({ status: 403 });
});

test('the assignee cannot delete', async ({ bob, task }) => {
  await expect(bob.delete(task.path)).rejects.toMatchObject({ status: 403 });
});

test('an admin deletes a task with its comments', async ({ firm, alice, task }) => {
  await alice.post(`${task.path}/comments`, { comment: 'A4 please' });
  await firm.admin.delete(task.path);
  await expect(alice.get(task.path)).rejects.toMatchObject({ status: 404 });
});

test('an edit keeps the checked state of checklist items', async ({ alice, bob, task }) => {
  const [{ id }] = task.checklist;
  await bob.patch(`${task.path}/checklist/${id}`, { isDone: true });
  const { checklist } = await alice.patch(task.path, {
    checklist: [{ id, text: 'Count reams' }, { text: 'Pay' }],
  });
  expect(checklist).toMatchObject([
    { text: 'Count reams', isDone: true },
    { text: 'Pay', isDone: false },
  ]);
});

test('access to an attachment ends with reassignment', async ({ alice, bob, task }) => {
  const file = await alice.uploadFile('quote.txt', 'Ten reams');
  await alice.patch(task.path, { attachments: [file.id] });
  expect((await bob.send('GET', `/files/${file.id}`)).status).toBe(200);
  await alice.patch(task.path, { assigneeId: alice.id });
  expect((await bob.send('GET', `/files/${file.id}`)).status).toBe(404);
});

test('comments and history share one timeline, newest first', async ({ alice, bob, task }) => {
  await bob.patch(task.path, { status: 'doing' });
  await bob.post(`${task.path}/comments`, { comment: 'Ordered' });
  await alice.patch(task.path, { assigneeId: alice.id });
  expect((await alice.get(`${task.path}/activity`)).items).toMatchObject([
    { kind: 'assigned', value: alice.name },
    { kind: 'comment', comment: 'Ordered', actorName: bob.name },
    { kind: 'status', value: 'doing' },
  ]);
});

test('an assignment is mailed', async ({ server, bob, task }) => {
  expect(await server.listMail(bob)).toMatchObject([
    { subject: `Alice Moreau assigned you a task: ${task.title}` },
  ]);
});

test('a comment notifies the other person', async ({ alice, bob, task }) => {
  await bob.post(`${task.path}/comments`, { comment: 'Ordered' });
  expect(await listNotificationTexts(alice)).toEqual(['Bob Petit commented on a task: Order paper']);
});

test('a repeated completion notifies the creator once', async ({ alice, bob, task }) => {
  await bob.patch(task.path, { status: 'done' });
  await bob.patch(task.path, { status: 'done' });
  expect(await listNotificationTexts(alice)).toEqual(['Bob Petit completed a task: Order paper']);
});

test('the assignee is warned 24 hours before the due time', async ({ server, bob, task }) => {
  await server.setTime('2027-03-04T17:00:00Z');
  expect(await listNotificationTexts(bob)).toContain(`A task is due within 24 hours: ${task.title}`);
});

test('the creator is notified at the due time', async ({ server, alice, task }) => {
  await server.setTime('2027-03-04T17:00:00Z');
  await server.setTime(task.due);
  expect(await listNotificationTexts(alice)).toEqual(['A task has reached its due date: Order paper']);
});

test('a done task sends no due notification', async ({ server, alice, task }) => {
  await alice.patch(task.path, { status: 'done' });
  await server.setTime(task.due);
  expect(await listNotificationTexts(alice)).toEqual([]);
});

test("a leaver's open task can be handed over", async ({ firm, alice, bob, task }) => {
  await bob.post(`${firm.path}/leave`);
  const transfer = { kind: 'task', id: task.id, toUserId: alice.id, reason: 'Bob left' };
  await firm.admin.post(`${firm.path}/members/${bob.id}/handover`, transfer);
  expect(await alice.get(task.path)).toMatchObject({ assigneeId: alice.id });
});
