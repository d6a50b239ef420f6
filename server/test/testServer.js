import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createSample } from '../../dev/sample/createSample.js';
import { createAdjustableClock } from '../../dev/server/adjustableClock.js';
import { createSmsGateway } from '../src/mail/smsGateway.js';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { parseSettings } from '../src/platform/settings.js';
import { startServer } from '../src/startServer.js';
import { createApiClient } from './apiClient.js';
import { startSmtpInbox } from './smtpInbox.js';

/** Monday 1 March 2027, 08:55 in Lyon. */
export const START_TIME = '2027-03-01T08:55:00+01:00';
export const OFFICE_POSITION = { lat: 45.76, lng: 4.84 };

/** The real server on loopback, with a real SQLite file, a real SMTP server and an adjustable clock. */
export async function startTestServer({ environment, isClockFrozen = true, hasSample = false } = {}) {
  const inbox = await startSmtpInbox();
  const clock = createAdjustableClock({ startAt: START_TIME, isFrozen: isClockFrozen });
  const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? 'error' });
  const settings = parseSettings({
    PORT: '0',
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'daybench-test-')),
    PUBLIC_URL: 'http://daybench.example',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'daybench@example.com',
    ...environment,
  });
  const smsSender = settings.smsUrl ? createSmsGateway(settings.smsUrl) : null;
  const dependencies = { settings, logger, clock, mailer: createSmtpMailer(settings), smsSender };
  const sample = hasSample ? await createSample({ settings, logger, now: clock.now() }) : null;

  let running = await startServer(dependencies);
  settings.port = running.port;
  const url = `http://127.0.0.1:${running.port}`;
  let userCount = 0;

  /** Returns the user's profile, with a `token` and the methods of an API client. */
  async function signIn(userId) {
    const { services, write } = running.context;
    const token = await write(() => services.sessions.createSession(userId));
    return { ...services.users.getProfile(userId), token, ...createApiClient(url, token) };
  }

  async function createUser(name, { locale = 'en' } = {}) {
    const { services, write } = running.context;
    userCount += 1;
    const identifier = { kind: 'email', value: `user${userCount}@example.com` };
    const user = await write(() =>
      services.users.updateProfile(services.users.findOrCreateUser(identifier, locale), { name }),
    );
    return signIn(user.id);
  }

  /** Returns `{ id, path, admin, addMember }`, where `path` is '/enterprises/ID'. */
  async function createFirm({ name = 'Lyon Co', adminName = 'Ada Admin', timeZone = 'Europe/Paris' } = {}) {
    const admin = await createUser(adminName);
    const { id } = await admin.post('/enterprises', { name, industry: 'Design', timeZone, currency: 'EUR' });
    const firmPath = `/enterprises/${id}`;
    await admin.patch(firmPath, { geofence: { ...OFFICE_POSITION, radiusM: 200 } });

    async function addMember(memberName, options) {
      const member = await createUser(memberName, options);
      await member.post('/enterprises/join', { inviteCode: (await admin.get(firmPath)).inviteCode });
      return member;
    }
    return { id, path: firmPath, admin, addMember };
  }

  /** Moves the clock, and runs the jobs and mail that are then due. */
  async function setTime(instant) {
    clock.setTime(instant);
    await running?.runDueWork();
  }

  /** Delivers the outbox, and lists the mail that `user` has received. */
  async function listMail(user) {
    await running.runDueWork();
    return inbox.messages.filter(({ to }) => to === user.email);
  }

  async function stop() {
    await running?.stop();
    running = null;
  }

  /** Starts again after `stop`, on the same port and data. */
  async function start() {
    running = await startServer(dependencies);
  }

  async function destroy() {
    await stop();
    await inbox.close();
    await rm(settings.dataDirectory, { recursive: true, force: true });
  }

  return {
    url,
    clock,
    inbox,
    settings,
    sample,
    anonymous: createApiClient(url),
    get context() {
      return running.context;
    },
    signIn,
    createUser,
    createFirm,
    setTime,
    advanceTime: (durationMs) => setTime(clock.now() + durationMs),
    disconnectSockets: () => running.disconnectSockets(),
    listMail,
    stop,
    start,
    destroy,
  };
}
