import { once } from 'node:events';
import { DEFAULT_SHIFT, isWorkingDay } from '@daybench/rules/attendance/workSchedule';
import { addDaysToDate, getZonedDate, getZonedInstant, HOUR_MS, MINUTE_MS } from '@daybench/rules/time';
import express from 'express';
import { SAMPLE_TIME_ZONE } from '../sample/sampleCompanies.js';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const SAMPLE_SCHEDULE = { periods: [DEFAULT_SHIFT], calendar: {} };

function findNextWorkingMorning(now) {
  let date = addDaysToDate(getZonedDate(now, SAMPLE_TIME_ZONE), 1);
  while (!isWorkingDay(SAMPLE_SCHEDULE, date)) date = addDaysToDate(date, 1);
  return getZonedInstant(date, '08:55', SAMPLE_TIME_ZONE);
}

const CLOCK_MOVES = {
  'next-morning': findNextWorkingMorning,
  '20-minutes': (now) => now + 20 * MINUTE_MS,
  '72-hours': (now) => now + 72 * HOUR_MS,
};
const POSITION_CHOICES = ['device', 'office', 'away', 'denied'];

/** The page shows sign-in codes, so other sites must not reach it by DNS rebinding or a cross-site form. */
function requireLocalPage(request, response, next) {
  const isSameOrigin = [undefined, `http://${request.host}`].includes(request.get('Origin'));
  if (LOOPBACK_HOSTNAMES.includes(request.hostname) && isSameOrigin) next();
  else response.sendStatus(403);
}

export async function startToolsServer(devServer, port) {
  const app = express().use(requireLocalPage, express.static(`${import.meta.dirname}/page`));

  function sendState(request, response) {
    const { clock, state, sentMessages } = devServer;
    response.json({
      now: clock.now(),
      timeZone: SAMPLE_TIME_ZONE,
      positionChoice: state.positionChoice,
      sentMessages,
    });
  }

  app.get('/state', sendState);
  for (const [name, getTargetTime] of Object.entries(CLOCK_MOVES)) {
    app.post(`/clock/${name}`, async (request, response) => {
      await devServer.moveClockTo(getTargetTime(devServer.clock.now()));
      sendState(request, response);
    });
  }
  for (const positionChoice of POSITION_CHOICES) {
    app.post(`/position/${positionChoice}`, (request, response) => {
      devServer.saveState({ positionChoice });
      sendState(request, response);
    });
  }

  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  return httpServer;
}
