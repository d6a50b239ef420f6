import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_SECONDS } from '@daybench/rules/auth/authSchemas';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@daybench/rules/time';
import { ApiError, FieldError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { loadServerSecret } from '../platform/serverSecret.js';
import { getTranslator } from '../platform/translator.js';
import { createAccountLimiter } from './accountLimiter.js';
import { createCodeStore } from './codeStore.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;
// What one client address may send. An office of 120 fits in each burst, and an SMS costs the operator money.
const ADDRESS_LIMITS = {
  email: { capacity: 400, refillIntervalMs: 10 * SECOND_MS },
  phone: { capacity: 200, refillIntervalMs: 10 * MINUTE_MS },
};
const SERVER_LIMIT_MULTIPLE = 5;

function createChannelLimiters(clock, { capacity, refillIntervalMs }) {
  return {
    address: createRateLimiter(clock, { capacity, refillIntervalMs }),
    server: createRateLimiter(clock, {
      capacity: capacity * SERVER_LIMIT_MULTIPLE,
      refillIntervalMs: refillIntervalMs / SERVER_LIMIT_MULTIPLE,
    }),
  };
}

/** One-time codes that prove control of an e-mail address or a phone number. */
export function createCodeService({ database, clock, jobs, logger, mailer, smsSender, settings, write }) {
  const store = createCodeStore(database);
  const secret = loadServerSecret(settings.dataDirectory);
  const identifierLimiter = createAccountLimiter(clock, { capacity: 10, refillIntervalMs: HOUR_MS });
  const channelLimiters = {
    email: createChannelLimiters(clock, ADDRESS_LIMITS.email),
    phone: createChannelLimiters(clock, ADDRESS_LIMITS.phone),
  };

  jobs.defineRecurringJob('codes.purge', HOUR_MS, () =>
    store.deleteCodesBefore(clock.now() - CODE_LIFETIME_MS),
  );

  // Keyed, because a plain hash of six digits is reversed by trying them all.
  function hashCode(identifier, code) {
    return createHmac('sha256', secret).update(`${identifier.value}:${code}`).digest();
  }

  function assertResendAllowed(identifier, purpose) {
    const previous = store.findCode(identifier.value, purpose);
    if (!previous) return;
    const seconds = Math.ceil(CODE_RESEND_SECONDS - (clock.now() - previous.createdAt) / SECOND_MS);
    if (seconds > 0)
      throw new ApiError(429, 'codeRecentlySent', { retryAfterSeconds: seconds, values: { seconds } });
  }

  function deliverCode(identifier, code, locale) {
    const translate = getTranslator(locale);
    const to = identifier.value;
    return identifier.kind === 'email'
      ? mailer.send({
          to,
          subject: translate('mail.codeSubject'),
          text: translate('mail.codeBody', { code }),
        })
      : smsSender.send({ to, text: translate('sms.code', { code }) });
  }

  async function sendCode({ identifier, purpose, locale, clientAddress }) {
    if (identifier.kind === 'phone' && !smsSender) throw new FieldError('identifier', 'smsUnavailable');
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await write(() => {
      assertResendAllowed(identifier, purpose);
      channelLimiters[identifier.kind].address.consumeToken(clientAddress);
      identifierLimiter.consumeToken(identifier.value, clientAddress);
      channelLimiters[identifier.kind].server.consumeToken(identifier.kind);
      const codeHash = hashCode(identifier, code);
      store.saveCode({ identifier: identifier.value, purpose, codeHash, createdAt: clock.now() });
    });
    // The outbox is bypassed: it would store the code in clear, and the caller must learn of a failure.
    try {
      await deliverCode(identifier, code, locale);
    } catch (error) {
      logger.error({ channel: identifier.kind, reason: error.message }, 'One-time code delivery failed');
      identifierLimiter.refundToken(identifier.value, clientAddress);
      await write(() => store.deleteCode(identifier.value, purpose));
      throw new ApiError(503, 'codeNotDelivered');
    }
    return { resendAfterSeconds: CODE_RESEND_SECONDS };
  }

  function consumeCode({ identifier, purpose, code }) {
    const stored = store.findCode(identifier.value, purpose);
    if (!stored || stored.isUsed || stored.failedAttemptCount >= MAX_FAILED_ATTEMPTS) return false;
    if (clock.now() >= stored.createdAt + CODE_LIFETIME_MS) return false;
    const isMatch = timingSafeEqual(stored.codeHash, hashCode(identifier, code));
    if (isMatch) store.markUsed(identifier.value, purpose);
    else store.countFailedAttempt(identifier.value, purpose);
    return isMatch;
  }

  /** Runs `operation` in the transaction that consumes the code. A failed attempt commits before the 422. */
  async function redeemCode(attempt, operation) {
    const outcome = await write(() => (consumeCode(attempt) ? { result: operation() } : null));
    if (!outcome) throw new FieldError('code', 'wrongCode');
    return outcome.result;
  }

  return { isSmsEnabled: Boolean(smsSender), sendCode, redeemCode };
}
