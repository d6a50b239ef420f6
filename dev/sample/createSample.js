import { readdirSync } from 'node:fs';
import {
  addDaysToDate,
  DAY_MS,
  getIsoWeekday,
  getZonedDate,
  getZonedInstant,
  toIso,
} from '@daybench/rules/time';
import { createContext } from '@daybench/server/src/createContext.js';
import { createAdjustableClock } from '../server/adjustableClock.js';
import { SAMPLE_TIME_ZONE } from './sampleCompanies.js';

const PARTS_URL = new URL('./parts/', import.meta.url);
const HISTORY_MS = 45 * DAY_MS;

/** Returns the weekday that is `offset` weekdays from `date`. */
function addWorkingDays(date, offset) {
  if (offset === 0) return date;
  const nextDate = addDaysToDate(date, Math.sign(offset));
  return addWorkingDays(nextDate, getIsoWeekday(nextDate) <= 5 ? offset - Math.sign(offset) : offset);
}

/**
 * Fills an empty data directory through the real services, as of `now`. Each file in parts/ exports
 * `addSampleData(sample)`, runs in name order, and returns the screens that show its data as
 * `{ name, person, path, expectedText }`. Screenshots and the tests of all routes visit those screens.
 */
export async function createSample({ settings, logger, now }) {
  const clock = createAdjustableClock({ startAt: now - HISTORY_MS, isFrozen: true });
  const context = createContext({
    settings,
    logger,
    clock,
    mailer: { send: async () => {} },
    smsSender: null,
  });
  const { services, write } = context;
  const today = getZonedDate(now, SAMPLE_TIME_ZONE);
  const sample = {
    context,
    services,
    now,
    people: {},
    /** Returns the ISO instant of `time`, `dayOffset` working days from today. */
    getInstant: (dayOffset, time) =>
      toIso(getZonedInstant(addWorkingDays(today, dayOffset), time, SAMPLE_TIME_ZONE)),
    /** Runs `operation` inside `write`, with the server's clock at `instant`. */
    writeAt(instant, operation) {
      clock.setTime(instant);
      return write(operation);
    },
  };

  const screens = [];
  for (const fileName of readdirSync(PARTS_URL).sort()) {
    const { addSampleData } = await import(new URL(fileName, PARTS_URL).href);
    screens.push(...(await addSampleData(sample)));
  }

  clock.setTime(now);
  await context.jobs.runDueJobs();
  // The inbox is ordered by id, and each part went through the same weeks again.
  context.database.exec(
    "UPDATE notifications SET id = printf('%08x', unixepoch(created_at) / 120) || substr(id, 9)",
  );
  await services.mail.deliverDueMail();
  await context.close();
  return { people: sample.people, screens };
}
