import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { makeFriends } from '../../test/friendships.js';

const search = async (user, firm, q) =>
  (await user.get(`${firm.path}/directory?${new URLSearchParams({ q })}`)).items;
const addContact = (firm, contact) => firm.admin.post(`${firm.path}/external-contacts`, contact);
const addTeam = (firm, name, members) =>
  firm.admin.post(`${firm.path}/teams`, { name, memberIds: members.map(({ id }) => id) });

describe('search', () => {
  test('one query finds every kind of entry', async ({ server, firm, alice }) => {
    await firm.addMember('Léon Member');
    await firm.admin.post(`${firm.path}/departments`, { name: 'Léon Department' });
    await addTeam(firm, 'Léon Team', [alice]);
    await addContact(firm, { name: 'Léon External' });
    await makeFriends(alice, await server.createUser('Léon Friend'));
    expect((await search(alice, firm, 'LEON')).map(({ kind }) => kind)).toEqual([
      'department',
      'external',
      'friend',
      'member',
      'team',
    ]);
  });

  test('a member is found by one character of a Chinese title', async ({ firm, alice }) => {
    await alice.patch(`${firm.path}/members/${alice.id}`, { title: '销售经理' });
    expect(await search(alice, firm, '售')).toMatchObject([{ id: alice.id }]);
  });

  test('a renamed member is found by the new name', async ({ firm, alice }) => {
    await alice.patch('/me', { name: 'Zoé Roy' });
    expect(await search(alice, firm, 'roy zoe')).toMatchObject([{ id: alice.id }]);
  });

  test('a phone number is found in its local form', async ({ firm }) => {
    const contact = await addContact(firm, { name: 'Paul', phone: '+33 6 39 98 12 34' });
    expect(await search(firm.admin, firm, '06.39.98')).toMatchObject([{ id: contact.id }]);
  });

  test('a friend is not found by e-mail address', async ({ firm, alice, outsider }) => {
    await makeFriends(alice, outsider);
    expect(await search(alice, firm, outsider.email)).toEqual([]);
  });

  test('the next page continues across kinds', async ({ firm }) => {
    await addContact(firm, { name: 'Zed' });
    const { next } = await firm.admin.get(`${firm.path}/directory?limit=1`);
    expect(await firm.admin.get(`${firm.path}/directory?limit=1&cursor=${next}`)).toMatchObject({
      items: [{ name: 'Zed' }],
      next: null,
    });
  });
});

describe('teams', () => {
  test('its members open the same chat', async ({ firm, alice, bob }) => {
    const chatPath = `/teams/${(await addTeam(firm, 'Launch', [alice, bob])).id}/chat`;
    expect((await alice.post(chatPath)).id).toBe((await bob.post(chatPath)).id);
  });

  test('an admin outside the team cannot open its chat', async ({ firm, alice }) => {
    const team = await addTeam(firm, 'Launch', [alice]);
    await expect(firm.admin.post(`/teams/${team.id}/chat`)).rejects.toMatchObject({ status: 403 });
  });

  test('someone taken off the team loses its chat', async ({ firm, alice, bob }) => {
    const team = await addTeam(firm, 'Launch', [alice, bob]);
    const chat = await bob.post(`/teams/${team.id}/chat`);
    await firm.admin.patch(`/teams/${team.id}`, { memberIds: [alice.id] });
    await expect(bob.get(`/chats/${chat.id}/messages`)).rejects.toMatchObject({ status: 404 });
  });

  test('a leaver is taken off every team', async ({ firm, alice, bob }) => {
    const team = await addTeam(firm, 'Launch', [alice, bob]);
    await bob.post(`${firm.path}/leave`);
    expect((await alice.get(`/teams/${team.id}`)).memberIds).toEqual([alice.id]);
  });
});

describe('external contacts', () => {
  test('a local phone number is stored as E.164', async ({ firm }) => {
    expect((await addContact(firm, { name: 'Paul', phone: '06 39 98 12 34' })).phone).toBe('+33639981234');
  });

  test('a member may not change one', async ({ firm, alice }) => {
    const { id } = await addContact(firm, { name: 'Paul' });
    await expect(alice.patch(`/external-contacts/${id}`, { name: 'Jo' })).rejects.toMatchObject({
      status: 403,
    });
  });
});
