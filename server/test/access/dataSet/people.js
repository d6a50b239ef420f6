import { issueQrPayload, makeFriends, requestFriendship } from '../../friendships.js';
import { setUpProvider } from '../../ticketSetup.js';

export const PASSWORD = 'a long enough password';
const GIF_CONTENT = Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');

/** Returns `users` by role, the three firms, and the `values` that rows refer to. */
export async function createPeople(server) {
  const firm = await server.createFirm();
  const provider = await setUpProvider(server);
  const foreignFirm = await server.createFirm({ name: 'Other Co', adminName: 'Oscar Other' });
  const users = {
    admin: firm.admin,
    author: await firm.addMember('Alice Moreau'),
    participant: await firm.addMember('Bob Petit'),
    colleague: await firm.addMember('Chloé Roux'),
    removed: await firm.addMember('Rémi Blanc'),
    providerAdmin: provider.admin,
    agent: await provider.addAgent('Karim Benali'),
    unassignedAgent: await provider.addMember('Uma Nair'),
    providerMember: await provider.addMember('Paul Girard'),
    outsider: foreignFirm.admin,
    friend: await server.createUser('Fang Wu'),
  };
  await firm.admin.patch(`${firm.path}/members/${users.removed.id}`, { role: 'admin' });

  const values = { enterprise: firm.id, foreignEnterprise: foreignFirm.id };
  for (const [role, { id, email }] of Object.entries(users))
    Object.assign(values, { [role]: id, [`${role}Email`]: email });
  return { firm, provider, foreignFirm, users, values };
}

export async function addAccountRecords({ server, users: { author, colleague, friend }, values }) {
  await makeFriends(author, friend);
  await requestFriendship(colleague, author);
  await author.put('/me/password', { password: PASSWORD });
  await server.context.write(() =>
    server.context.services.users.saveProfile(author.id, { phone: '+33639981234' }),
  );
  await server.anonymous.post('/auth/code', { identifier: 'newcomer@example.com' });
  await author.post('/me/identifiers/code', { identifier: 'second@example.com' });

  values.signInCode = server.inbox.getLastCode('newcomer@example.com');
  values.identifierCode = server.inbox.getLastCode('second@example.com');
  values.qrPayload = await issueQrPayload(await server.createUser('Quentin Rey'));
  values.session = (await author.get('/me/sessions')).items[0].id;
  values.notification = (await author.get('/notifications')).items[0].id;
  values.upload = (await author.uploadFile('own.gif', GIF_CONTENT)).id;
  values.foreignUpload = (await colleague.uploadFile('foreign.gif', GIF_CONTENT)).id;
  values.avatar = (await author.uploadFile('avatar.gif', GIF_CONTENT)).id;
  await author.patch('/me', { avatarFileId: values.avatar });
}
