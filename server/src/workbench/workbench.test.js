import { expect } from 'vitest';
import { test } from '../../test/scheduleFixtures.js';

test('the counts cover the open tasks assigned to the caller', async ({ firm, alice, bob }) => {
  await alice.post(`${firm.path}/tasks`, { title: 'Overdue', due: '2027-02-01T00:00:00Z' });
  await alice.post(`${firm.path}/tasks`, { title: 'Undated' });
  await alice.post(`${firm.path}/tasks`, { title: 'Delegated', assigneeId: bob.id });
  expect(await alice.get(`${firm.path}/workbench`)).toMatchObject({ openTaskCount: 2, overdueTaskCount: 1 });
});

test("the schedule covers today and tomorrow in the viewer's time zone", async ({
  firm,
  bob,
  createEvent,
}) => {
  await createEvent();
  expect((await bob.get(`${firm.path}/workbench`)).schedule).toHaveLength(1);
  expect((await bob.get(`${firm.path}/workbench?timeZone=America/Los_Angeles`)).schedule).toEqual([]);
});

test("the data expires at the viewer's midnight", async ({ firm, alice }) => {
  expect(await alice.get(`${firm.path}/workbench?timeZone=Asia/Shanghai`)).toMatchObject({
    expiresAt: '2027-03-01T16:00:00.000Z',
  });
});

test('after midnight the data expires when the work day changes', async ({ server, firm, alice }) => {
  await server.setTime('2027-03-02T00:10:00+01:00');
  expect(await alice.get(`${firm.path}/workbench`)).toMatchObject({ expiresAt: '2027-03-02T00:30:00.000Z' });
});

test('a set-up step is done once its default is changed', async ({ firm }) => {
  await firm.admin.patch(firm.path, { workStart: '08:30' });
  const { setup } = await firm.admin.get(`${firm.path}/workbench`);
  expect(setup).toEqual({ office: true, hours: true, people: false, approvers: false });
});

test('saving the default hours completes their set-up step', async ({ firm }) => {
  await firm.admin.patch(firm.path, { workStart: '09:00', workEnd: '18:00' });
  expect((await firm.admin.get(`${firm.path}/workbench`)).setup.hours).toBe(true);
});

test('an admin can leave the approvers to requesters', async ({ firm }) => {
  expect(await firm.admin.put(`${firm.path}/setup/approvers`)).toMatchObject({
    approvers: true,
    hours: false,
  });
});

test('a member gets no set-up card', async ({ firm, alice }) => {
  expect(await alice.get(`${firm.path}/workbench`)).toMatchObject({ setup: null });
});

test('a member cannot confirm a set-up step', async ({ firm, alice }) => {
  await expect(alice.put(`${firm.path}/setup/hours`)).rejects.toMatchObject({ status: 403 });
});
