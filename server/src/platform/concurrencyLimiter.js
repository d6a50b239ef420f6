import { ApiError } from './errors.js';

const RETRY_AFTER_SECONDS = 5;

/** Bounds what is in use at one time, for each key and in total. Its refusal is a 429 with `errorCode`. */
export function createConcurrencyLimiter({ maxPerKey, maxTotal = Infinity, errorCode }) {
  const amountsByKey = new Map();
  let totalAmount = 0;

  const getAmount = (key) => amountsByKey.get(key) ?? 0;

  function addAmount(key, amount) {
    totalAmount += amount;
    amountsByKey.set(key, getAmount(key) + amount);
    if (getAmount(key) === 0) amountsByKey.delete(key);
  }

  /** Counts `amount` against `key` until `operation()` settles. */
  async function runWithReservation(key, amount, operation) {
    if (getAmount(key) + amount > maxPerKey || totalAmount + amount > maxTotal)
      throw new ApiError(429, errorCode, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    addAmount(key, amount);
    try {
      return await operation();
    } finally {
      addAmount(key, -amount);
    }
  }

  return { runWithReservation };
}
