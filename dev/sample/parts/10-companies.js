import { SAMPLE_COMPANIES, SAMPLE_OFFICE, SAMPLE_TIME_ZONE } from '../sampleCompanies.js';

function createCompany({ services, people }, { name, industry, people: profiles }) {
  for (const [key, profile] of Object.entries(profiles)) {
    const user = services.users.findOrCreateUser({ kind: 'email', value: profile.email }, 'en');
    people[key] = services.users.updateProfile(user, { name: profile.name });
  }
  const admin = people[Object.keys(profiles)[0]];
  const company = services.enterprises.createEnterprise(admin, {
    name,
    industry,
    timeZone: SAMPLE_TIME_ZONE,
    currency: 'EUR',
  });
  if (name === SAMPLE_COMPANIES.provider.name) services.enterprises.markAsProvider(company.id);
  for (const [key, { role, title }] of Object.entries(profiles)) {
    services.enterprises.joinEnterprise(people[key], company.inviteCode, '127.0.0.1');
    services.memberships.updateMember(admin, company.id, people[key].id, { role, title });
  }
  services.notifications.markAllRead(admin);
  return company;
}

export async function addSampleData(sample) {
  await sample.context.write(() => {
    sample.firm = createCompany(sample, SAMPLE_COMPANIES.firm);
    sample.provider = createCompany(sample, SAMPLE_COMPANIES.provider);
    sample.services.enterprises.updateEnterprise(sample.people.camille, sample.firm.id, {
      geofence: { ...SAMPLE_OFFICE, radiusM: 200 },
    });
  });

  return [
    { name: 'sign-in', person: null, path: '/sign-in', expectedText: 'Send code' },
    { name: 'not-found', person: null, path: '/no-such-page', expectedText: 'Page not found' },
    { name: 'enterprise-picker', person: 'camille', path: '/enterprises', expectedText: 'Join by code' },
    { name: 'enterprise-create', person: 'camille', path: '/enterprises/create', expectedText: 'Industry' },
    { name: 'enterprise-join', person: 'camille', path: '/enterprises/join', expectedText: 'Invite code' },
    { name: 'workbench', person: 'camille', path: '/', expectedText: 'Pending approvals' },
    { name: 'notifications', person: 'helene', path: '/notifications', expectedText: 'Notifications' },
    { name: 'admin', person: 'camille', path: '/admin', expectedText: 'Office location' },
    { name: 'admin-invite', person: 'camille', path: '/admin/invite', expectedText: 'Copy code' },
    { name: 'me', person: 'camille', path: '/me', expectedText: 'Sign out' },
    { name: 'settings-language', person: 'lucas', path: '/settings/language', expectedText: '繁體中文' },
    { name: 'settings-appearance', person: 'lucas', path: '/settings/appearance', expectedText: 'Dark' },
    {
      name: 'settings-notifications',
      person: 'lucas',
      path: '/settings/notifications',
      expectedText: 'Approvals and decisions',
    },
    { name: 'settings-password', person: 'lucas', path: '/settings/password', expectedText: 'New password' },
  ];
}
