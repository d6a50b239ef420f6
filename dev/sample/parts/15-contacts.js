import { taskCreateSchema } from '@daybench/rules/tasks/taskSchemas';

const DEPARTMENTS = [
  { name: 'Design', people: ['helene', 'lucas'] },
  { name: 'Sales', people: ['amina'] },
  { name: 'Operations', people: ['wei'] },
  { name: 'Installation', parent: 'Operations', people: ['oliver'], head: 'wei' },
  { name: 'Finance', people: ['yating'] },
];

const TEAMS = [
  {
    name: 'Hôtel des Célestins',
    description: 'Lighting for the lobby and 42 rooms',
    people: ['camille', 'helene', 'lucas', 'oliver', 'wei'],
  },
  { name: 'Trade fair', description: 'Our stand at the autumn fair', people: ['amina', 'lucas', 'yating'] },
];

// The phone numbers are in ranges that France reserves for fiction.
const EXTERNAL_CONTACTS = [
  {
    name: 'Paul Garnier',
    company: 'Verrerie Garnier',
    phone: '06 39 98 12 34',
    note: 'Hand-blown shades. Allow six weeks.',
  },
  { name: 'Nadia Roux', company: 'Hôtel des Célestins', phone: '04 65 71 20 18' },
  { name: 'Marc Vidal', company: 'Cabinet Vidal', phone: '04 65 71 44 02', note: 'Our chartered accountant' },
];

/** Returns the departments by name. A department's first person is its head, unless it names another. */
function addDepartments({ services, people, firm }) {
  const departments = {};
  for (const { name, parent, people: keys, head = keys[0] } of DEPARTMENTS) {
    const input = { name, parentId: departments[parent]?.id, headId: people[head].id };
    departments[name] = services.departments.createDepartment(people.camille, firm.id, input);
    services.departments.moveMembers(
      people.camille,
      departments[name].id,
      keys.map((key) => people[key].id),
    );
  }
  return departments;
}

function addLeaver({ services, people, firm }) {
  const account = services.users.findOrCreateUser({ kind: 'email', value: 'theo@lumiere.example' }, 'en');
  const leaver = services.users.updateProfile(account, { name: 'Théo Marchand' });
  services.members.addMember(firm.id, leaver, 'member');
  const task = taskCreateSchema.parse({ title: 'Archive the sample library', assigneeId: leaver.id });
  services.tasks.createTask(people.camille, firm.id, task);
  services.memberships.leaveEnterprise(leaver, firm.id);
  return leaver;
}

function addSubscriptionRequests({ services: { subscriptions }, people, firm }) {
  const requestApp = (person, appId, reason) =>
    subscriptions.createRequest(person, firm.id, { appId, reason }, 'en');
  const { id } = requestApp(people.yating, 'payroll', 'I retype the attendance sheet every month.');
  subscriptions.decideRequest(people.camille, id, { status: 'approved' }, 'en');
  requestApp(people.amina, 'e-signature', 'Clients take a week to return a signed quote.');
}

function addRecords(sample) {
  const { services, people, firm } = sample;
  const { camille, sophie, karim } = people;
  const departments = addDepartments(sample);
  const [team] = TEAMS.map(({ people: keys, ...input }) =>
    services.teams.createTeam(camille, firm.id, { ...input, memberIds: keys.map((key) => people[key].id) }),
  );
  const [contact] = EXTERNAL_CONTACTS.map((input) =>
    services.externalContacts.createContact(camille, firm.id, input),
  );
  services.invitations.invitePerson(camille, firm.id, {
    identifier: 'ines@lumiere.example',
    name: 'Inès Fabre',
    title: 'Junior designer',
    departmentId: departments.Design.id,
  });
  services.friends.requestFriendship(sophie, camille.id);
  services.friends.acceptRequest(camille, sophie.id);
  services.friends.requestFriendship(karim, camille.id);
  addSubscriptionRequests(sample);
  const leaver = addLeaver(sample);
  for (const person of Object.values(people)) services.notifications.markAllRead(person);
  return { department: departments.Operations, team, contact, leaver };
}

export async function addSampleData(sample) {
  const { department, team, contact, leaver } = await sample.context.write(() => addRecords(sample));
  const { helene, karim } = sample.people;

  return [
    ['directory', '/contacts', 'Operations'],
    ['department', `/departments/${department.id}`, 'Installation'],
    ['department-form', `/admin/department?departmentId=${department.id}`, 'Department name'],
    ['member', `/members/${helene.id}`, helene.email],
    ['team', `/teams/${team.id}`, 'Open group chat'],
    ['team-form', `/admin/team?teamId=${team.id}`, 'Team name'],
    ['external', `/external-contacts/${contact.id}`, '+33 6 39 98 12 34'],
    ['external-form', `/admin/external-contact?contactId=${contact.id}`, 'Company'],
    ['friends', '/friends', 'Sophie Laurent'],
    ['friend', `/friends/${karim.id}`, 'Accept'],
    ['members', '/admin/members', 'Head of design'],
    ['members-invited', '/admin/members?view=invited', 'Inès Fabre'],
    ['member-form', `/admin/members/${helene.id}`, 'Remove from enterprise'],
    ['handover', `/admin/members/${leaver.id}`, 'Readmit'],
    ['invitation', '/admin/invitation', 'Send invitation'],
    ['invite-link', '/join?server=work.example.com&code=ABC234', 'Use another server?'],
    ['import', '/admin/import', 'Choose a file'],
    ['enterprise', '/admin/enterprise', 'Close enterprise'],
    // Without a Billing service, the plan screen leads back to Manage enterprise.
    ['plan', '/admin/plan', 'Enterprise details'],
    ['profile', '/settings/profile', 'Change photo'],
    ['identifier', '/settings/identifier?kind=email', 'New e-mail address'],
    ['sessions', '/settings/sessions', 'This device'],
    ['delete-account', '/delete-account', 'What stays'],
    ['my-qr', '/my-qr', 'Save image'],
    ['scan', '/scan', 'Scan from an image'],
    ['market', '/market', 'Bookkeeping'],
    ['market-requests', '/market?view=requests', 'signed quote'],
  ].map(([name, path, expectedText]) => ({
    name: `contacts-${name}`,
    person: 'camille',
    path,
    expectedText,
  }));
}
