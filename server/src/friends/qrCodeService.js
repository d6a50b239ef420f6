import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@daybench/rules/time';
import { FieldError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { createQrCodeStore } from './qrCodeStore.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
// An expired code is kept, so that scanning a saved image says "expired" and not "invalid".
const EXPIRED_RETENTION_MS = 30 * DAY_MS;
const PAYLOAD_PATTERN = /^daybench:\/\/scan\?user=(?<userId>[\w-]+)&nonce=(?<nonce>[\w-]+)$/;

export function createQrCodeService({ database, clock, hooks, jobs, services }) {
  const store = createQrCodeStore(database);
  const issueLimiter = createRateLimiter(clock, { capacity: 100, refillIntervalMs: MINUTE_MS });

  hooks.on('user.deleted', ({ userId }) => store.deleteUserCodes(userId));
  jobs.defineRecurringJob('qrCodes.purge', HOUR_MS, () =>
    store.deleteCodesExpiredBefore(clock.now() - EXPIRED_RETENTION_MS),
  );

  /** Sending a `nonce` again gives the same code, with its first expiry. */
  function issueCode(user, nonce) {
    issueLimiter.consumeToken(user.id);
    store.insertCode(user.id, nonce, clock.now() + CODE_LIFETIME_MS);
    return {
      payload: `daybench://scan?user=${user.id}&nonce=${nonce}`,
      expiresAt: toIso(store.findExpiry(user.id, nonce)),
    };
  }

  function scanCode(user, payload) {
    const code = PAYLOAD_PATTERN.exec(payload)?.groups;
    if (!code) throw new FieldError('payload', 'foreignQrCode');
    if (code.userId === user.id) throw new FieldError('payload', 'ownQrCode');
    const expiresAt = store.findExpiry(code.userId, code.nonce);
    if (!expiresAt) throw new FieldError('payload', 'invalidQrCode');
    if (clock.now() >= expiresAt) throw new FieldError('payload', 'expiredQrCode');
    return services.friends.requestFriendship(user, code.userId);
  }

  return { issueCode, scanCode };
}
