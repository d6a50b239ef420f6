import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { createWriteQueue } from './writeQueue.js';

function createQueue() {
  const database = new Database(':memory:');
  database.exec(
    'CREATE TABLE items (id INTEGER PRIMARY KEY, parent_id REFERENCES items DEFERRABLE INITIALLY DEFERRED)',
  );
  return {
    ...createWriteQueue(database, console),
    insertItem: (id, parentId = null) =>
      database.prepare('INSERT INTO items VALUES (?, ?)').run(id, parentId),
    listIds: () => database.prepare('SELECT id FROM items').pluck().all(),
  };
}

test('a throw rolls back only its own operation', async () => {
  const { write, insertItem, listIds } = createQueue();
  const insertTwice = () => [insertItem(2), insertItem(2)];
  await Promise.allSettled([write(() => insertItem(1)), write(insertTwice), write(() => insertItem(3))]);
  expect(listIds()).toEqual([1, 3]);
});

test('a failed commit rejects the whole batch and runs no callback', async () => {
  const { write, afterCommit, insertItem } = createQueue();
  const callback = vi.fn();
  // The deferred foreign key fails at COMMIT.
  const results = await Promise.allSettled([
    write(() => afterCommit(callback)),
    write(() => insertItem(1, 99)),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(callback).not.toHaveBeenCalled();
});

test('an async operation is rejected', async () => {
  await expect(createQueue().write(async () => {})).rejects.toThrow(/promise/i);
});

test('a postponed commit waits one more turn', async () => {
  const { write, postponeCommit, insertItem, listIds } = createQueue();
  const commit = write(() => insertItem(1));
  postponeCommit();
  await new Promise(setImmediate);
  expect(listIds()).toEqual([]);
  await commit;
  expect(listIds()).toEqual([1]);
});

test('a commit that is postponed in every turn still runs', async () => {
  const { write, postponeCommit, insertItem, listIds } = createQueue();
  write(() => insertItem(1));
  for (let turn = 0; turn <= 200; turn += 1) {
    postponeCommit();
    await new Promise(setImmediate);
  }
  expect(listIds()).toEqual([1]);
});
