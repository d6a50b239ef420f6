import { MINUTE_MS, SECOND_MS } from '@daybench/rules/time';
import { FieldError, ForbiddenError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { createAccountLimiter } from './accountLimiter.js';
import { hashPassword, verifyPassword } from './passwordHash.js';
import { createPasswordStore } from './passwordStore.js';

const CODE_PURPOSE = 'signIn';

export function createAuthService({ database, clock, hooks, services, settings, write }) {
  const store = createPasswordStore(database);
  const accountLimiter = createAccountLimiter(clock, { capacity: 10, refillIntervalMs: 5 * MINUTE_MS });
  // Generous, because a whole office shares one address.
  const addressLimiter = createRateLimiter(clock, { capacity: 600, refillIntervalMs: SECOND_MS });
  // Hashing occupies the thread pool that sign-ins and files also need.
  const changeLimiter = createRateLimiter(clock, { capacity: 20, refillIntervalMs: MINUTE_MS });

  hooks.on('user.deleted', ({ userId }) => store.deletePasswordHash(userId));

  function startSession(userId, deviceName) {
    return {
      token: services.sessions.createSession(userId, deviceName),
      user: services.users.getProfile(userId),
    };
  }

  /** Call once the code is verified: only the owner of `identifier` may learn that it has no account. */
  function findOrSignUpUser(identifier, locale) {
    const isAdmitted =
      settings.isSignUpOpen ||
      services.users.findUserByIdentifier(identifier) ||
      services.invitees.hasPendingInvitation(identifier) ||
      !services.users.hasAnyAccount();
    if (!isAdmitted) throw new ForbiddenError('signUpClosed');
    return services.users.findOrCreateUser(identifier, locale);
  }

  function sendSignInCode(credentials) {
    return services.codes.sendCode({ ...credentials, purpose: CODE_PURPOSE });
  }

  function signInWithCode({ identifier, code, locale, clientAddress, deviceName }) {
    addressLimiter.consumeToken(clientAddress);
    return services.codes.redeemCode({ identifier, code, purpose: CODE_PURPOSE }, () =>
      startSession(findOrSignUpUser(identifier, locale).id, deviceName),
    );
  }

  /** Only failures count towards the limit of `accountKey`. */
  async function checkPassword({ accountKey, clientAddress }, password, passwordHash) {
    accountLimiter.consumeToken(accountKey, clientAddress);
    const isCorrect = await verifyPassword(password, passwordHash);
    if (isCorrect) accountLimiter.refundToken(accountKey, clientAddress);
    return isCorrect;
  }

  async function signInWithPassword({ identifier, password, clientAddress, deviceName }) {
    addressLimiter.consumeToken(clientAddress);
    const user = services.users.findUserByIdentifier(identifier);
    const passwordHash = user ? store.findPasswordHash(user.id) : null;
    const isCorrect = await checkPassword(
      { accountKey: identifier.value, clientAddress },
      password,
      passwordHash,
    );
    return write(() => {
      // The password may have been reset while its hash was being computed.
      if (!isCorrect || store.findPasswordHash(user.id) !== passwordHash) {
        throw new FieldError('password', 'wrongCredentials');
      }
      return startSession(user.id, deviceName);
    });
  }

  async function resetPassword({ identifier, code, password, locale, clientAddress, deviceName }) {
    addressLimiter.consumeToken(clientAddress);
    const passwordHash = await hashPassword(password);
    return services.codes.redeemCode({ identifier, code, purpose: CODE_PURPOSE }, () => {
      const user = findOrSignUpUser(identifier, locale);
      store.savePasswordHash(user.id, passwordHash);
      services.sessions.endSessions(user.id);
      return startSession(user.id, deviceName);
    });
  }

  async function changePassword(session, { currentPassword = '', password }, clientAddress) {
    const userId = session.user.id;
    changeLimiter.consumeToken(userId);
    const currentHash = store.findPasswordHash(userId);
    if (
      currentHash &&
      !(await checkPassword({ accountKey: userId, clientAddress }, currentPassword, currentHash))
    ) {
      throw new FieldError('currentPassword', 'wrongPassword');
    }
    const passwordHash = await hashPassword(password);
    return write(() => {
      if (store.findPasswordHash(userId) !== currentHash)
        throw new FieldError('currentPassword', 'wrongPassword');
      store.savePasswordHash(userId, passwordHash);
      if (currentHash) services.sessions.endSessions(userId, { exceptSessionId: session.id });
      return services.users.getProfile(userId);
    });
  }

  function hasPassword(userId) {
    return store.findPasswordHash(userId) !== null;
  }

  return {
    isSignUpOpen: settings.isSignUpOpen,
    sendSignInCode,
    signInWithCode,
    signInWithPassword,
    resetPassword,
    changePassword,
    hasPassword,
  };
}
