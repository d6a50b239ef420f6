import { expect } from 'vitest';
import { test as baseTest } from '../../test/fixtures.js';

const test = baseTest.extend({
  listTitles: async ({ firm, alice, bob }, provide) => {
    const path = `${firm.path}/tasks`;
    const doneTask = await alice.post(path, { title: 'Done', due: '2027-01-01T00:00:00Z' });
    await alice.patch(`/tasks/${doneTask.id}`, { status: 'done' });
    await alice.post(path, { title: 'Undated', description: '请把报销单发给我' });
    await bob.post(path, { title: 'Later', assigneeId: alice.id, due: '2027-04-01T00:00:00Z' });
    await alice.post(path, {
      title: 'Overdue',
      assigneeId: bob.id,
      due: '2027-02-01T00:00:00Z',
      description: 'Pour Hélène',
    });
    await bob.post(path, { title: 'Private', description: 'Hélène' });
    await provide(async (user, query) => {
      const { items } = await user.get(`${path}?${new URLSearchParams(query)}`);
      return items.map(({ title }) => title);
    });
  },
});

test.for([
  [{}, ['Overdue', 'Later', 'Undated', 'Done']],
  [{ scope: 'assigned' }, ['Later', 'Undated', 'Done']],
  [{ scope: 'created', status: 'open' }, ['Overdue', 'Undated']],
  [{ status: 'done' }, ['Done']],
  [{ q: 'helene' }, ['Overdue']],
  [{ q: '报销' }, ['Undated']],
  [{ q: 'ＯＶＥＲ"' }, ['Overdue']],
  [{ q: 'helene', scope: 'assigned' }, []],
])('the filter %j lists %j', async ([query, expectedTitles], { alice, listTitles }) => {
  expect(await listTitles(alice, query)).toEqual(expectedTitles);
});

test("an admin lists everyone's tasks", async ({ firm, listTitles }) => {
  expect(await listTitles(firm.admin)).toHaveLength(5);
});

test('a cursor continues after the last item', async ({ firm, alice, listTitles }) => {
  const { next } = await alice.get(`${firm.path}/tasks?limit=2`);
  expect(await listTitles(alice, { cursor: next })).toEqual(['Undated', 'Done']);
});

test('search follows an edit', async ({ firm, alice, listTitles }) => {
  const { id } = await alice.post(`${firm.path}/tasks`, { title: 'Paper' });
  await alice.patch(`/tasks/${id}`, { title: 'Toner' });
  expect(await listTitles(alice, { q: 'paper' })).toEqual([]);
  expect(await listTitles(alice, { q: 'toner' })).toEqual(['Toner']);
});
