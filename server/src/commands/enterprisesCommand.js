function listEnterprises({ openContext }) {
  const { enterprises, members, users } = openContext().services;
  const rows = enterprises.listOpenEnterprises().map(({ id, name, inviteCode }) => {
    const admins = members.listAdminIds(id).map((userId) => users.getUser(userId));
    return [
      id,
      inviteCode ?? '-',
      members.countMembers(id),
      name,
      admins.map(({ email, phone }) => email ?? phone).join(', '),
    ];
  });
  return [['ID', 'CODE', 'MEMBERS', 'NAME', 'ADMINS'], ...rows].map((cells) => cells.join('\t')).join('\n');
}

export const command = { name: 'enterprises', usage: '', argumentCount: 0, run: listEnterprises };
