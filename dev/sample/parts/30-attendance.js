import { MINUTE_MS, toEpochMs } from '@daybench/rules/time';
import { SAMPLE_COMPANIES, SAMPLE_OFFICE } from '../sampleCompanies.js';

const HISTORY_WORKING_DAYS = 30;
const WEEKDAYS = [1, 2, 3, 4, 5];
const HOTEL_SITE = { lat: 45.7743, lng: 4.8557, note: 'Fitting the lobby lights, Hôtel du Parc' };
const CLIENT_OFFICE = { lat: 45.7485, lng: 4.8467, note: 'Meeting at Maison Verrier' };

// Maps a person and a number of working days ago to what was unusual on that day.
const EXCEPTIONS = {
  camille: { 0: { isAway: true } },
  lucas: {
    0: { isAway: true },
    2: { hasForgottenOut: true },
    4: { lateMin: 13 },
    9: { earlyMin: 40 },
    12: { lateMin: 6 },
  },
  amina: {
    0: { lateMin: 8 },
    1: { lateMin: 17 },
    3: { hasForgottenOut: true },
    6: { position: CLIENT_OFFICE },
  },
  wei: { 5: { isAway: true }, 11: { lateMin: 4 } },
  oliver: { 0: { position: HOTEL_SITE }, 1: { position: HOTEL_SITE }, 2: { position: HOTEL_SITE } },
};

function addRules({ services, firm, people: { camille, helene, oliver, yating }, getInstant }) {
  const createShift = (input) =>
    services.shifts.createShift(camille, firm.id, { weekdays: WEEKDAYS, ...input });
  services.shifts.setExemptMembers(camille, firm.id, [helene.id]);
  services.workSchedules.setCalendarDay(camille, firm.id, getInstant(18, '12:00').slice(0, 10), false);
  const noBreak = { breakStart: null, breakEnd: null };
  createShift({ name: 'Mornings', workStart: '08:30', workEnd: '13:00', ...noBreak, memberIds: [yating.id] });
  const lunchBreak = { breakStart: '12:00', breakEnd: '13:00' };
  return createShift({
    name: 'Site crew',
    workStart: '07:30',
    workEnd: '16:30',
    ...lunchBreak,
    memberIds: [oliver.id],
  });
}

function planPunches({ services, firm, people, getInstant }, personKey, daysAgo) {
  const user = people[personKey];
  const { expected } = services.punches.getToday(user, firm.id, getInstant(-daysAgo, '12:00'));
  const {
    isAway,
    hasForgottenOut,
    lateMin,
    earlyMin,
    position = SAMPLE_OFFICE,
  } = EXCEPTIONS[personKey]?.[daysAgo] ?? {};
  if (!expected || isAway) return [];
  const marginMin = 2 + ((daysAgo * 7 + personKey.length * 5) % 13);
  const inTime = toEpochMs(expected.start) + (lateMin ?? -marginMin) * MINUTE_MS;
  const outTime = toEpochMs(expected.end) - (earlyMin ?? -2 * marginMin) * MINUTE_MS;
  return (hasForgottenOut ? [inTime] : [inTime, outTime]).map((time) => ({ user, time, position }));
}

/** Camille and Lucas have not punched today, so that either can try it. */
function addPunches(sample) {
  for (let daysAgo = HISTORY_WORKING_DAYS; daysAgo >= 0; daysAgo -= 1) {
    const punches = Object.keys(SAMPLE_COMPANIES.firm.people)
      .flatMap((personKey) => planPunches(sample, personKey, daysAgo))
      .filter(({ time }) => time <= sample.now)
      .sort((first, second) => first.time - second.time);
    for (const { user, time, position } of punches) {
      sample.context.clock.setTime(time);
      sample.services.punches.createPunch(user, sample.firm.id, position);
    }
  }
}

export async function addSampleData(sample) {
  const { context, getInstant, writeAt } = sample;
  const shift = await writeAt(getInstant(-HISTORY_WORKING_DAYS, '07:00'), () => addRules(sample));
  await context.write(() => addPunches(sample));

  const [lastDate, forgottenDate] = [-1, -3].map((offset) => getInstant(offset, '12:00').slice(0, 10));
  const month = lastDate.slice(0, 7);
  return [
    ['punch', 'lucas', '/punch', 'Inside the office area'],
    ['mine', 'amina', `/attendance?date=${forgottenDate}`, 'Request correction'],
    ['board', 'camille', `/admin/attendance?date=${lastDate}`, 'Oliver Hughes'],
    ['sheet', 'camille', `/admin/attendance?month=${month}`, 'People by day'],
    ['days', 'camille', `/attendance/days?month=${month}&figure=lateCount`, 'Late 17 min'],
    ['office', 'camille', '/admin/office', 'Use my position'],
    ['hours', 'camille', '/admin/hours', 'Working days'],
    ['calendar', 'camille', '/admin/calendar', 'Choose a date'],
    ['shifts', 'camille', '/admin/shifts', 'Site crew'],
    ['shift-new', 'camille', '/admin/shifts/new', 'Shift name'],
    ['shift-edit', 'camille', `/admin/shifts/${shift.id}`, 'Oliver Hughes'],
    ['reminder', 'lucas', '/settings/punch-reminder', 'When you reach the office'],
  ].map(([name, person, path, expectedText]) => ({ name: `attendance-${name}`, person, path, expectedText }));
}
