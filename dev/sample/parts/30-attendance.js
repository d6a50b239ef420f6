import { SAMPLE_COMPANIES, SAMPLE_OFFICE } from '../sampleCompanies.js';

const HISTORY_WORKING_DAYS = 10;

export async function addSampleData({ services, firm, people, getInstant, writeAt }) {
  const employees = Object.keys(SAMPLE_COMPANIES.firm.people).map((key) => people[key]);
  for (let dayOffset = -HISTORY_WORKING_DAYS; dayOffset < 0; dayOffset += 1) {
    for (const time of ['08:52', '18:04']) {
      await writeAt(getInstant(dayOffset, time), () => {
        for (const employee of employees) services.punches.createPunch(employee, firm.id, SAMPLE_OFFICE);
      });
    }
  }

  return [
    { name: 'punch', person: 'lucas', path: '/punch', expectedText: 'Inside the office area' },
    { name: 'admin-office', person: 'camille', path: '/admin/office', expectedText: 'Use my position' },
    { name: 'admin-hours', person: 'camille', path: '/admin/hours', expectedText: 'Working days' },
  ];
}
