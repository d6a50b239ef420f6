import { SAMPLE_COMPANIES, SAMPLE_OFFICE } from '../sampleCompanies.js';

/** Earlier parts call the services without their routes, so their admin actions are logged here. */
export async function addSampleData({ services, people, firm, writeAt }) {
  const { helene, yating, oliver } = SAMPLE_COMPANIES.firm.people;
  const entries = [
    { action: 'enterpriseUpdated', details: { geofence: { ...SAMPLE_OFFICE, radiusM: 200 } } },
    ...[helene, yating, oliver].map(({ name, role, title }) => ({
      action: 'memberUpdated',
      subject: name,
      details: { role: `roles.${role}`, title },
    })),
    { action: 'recordsExported' },
  ];
  await writeAt(firm.createdAt, () => {
    for (const entry of entries)
      services.audit.appendEntry({ ...entry, enterpriseId: firm.id, actorId: people.camille.id });
  });

  return [
    { name: 'audit-log', person: 'camille', path: '/admin/log', expectedText: 'Job title: Accountant' },
    { name: 'audit-export', person: 'camille', path: '/admin/export', expectedText: 'Download ZIP file' },
  ];
}
