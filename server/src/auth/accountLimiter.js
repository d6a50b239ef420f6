import { createRateLimiter } from '../platform/rateLimiter.js';

/**
 * A rate limit on one account, for attempts that anyone can make. A client address gets `limit`, and all addresses
 * together twice that, so a stranger at one address cannot lock the account's owner out.
 */
export function createAccountLimiter(clock, limit) {
  const singleAddressLimiter = createRateLimiter(clock, limit);
  const allAddressesLimiter = createRateLimiter(clock, {
    capacity: limit.capacity * 2,
    refillIntervalMs: limit.refillIntervalMs / 2,
  });

  function consumeToken(accountKey, clientAddress) {
    singleAddressLimiter.consumeToken(`${accountKey} ${clientAddress}`);
    allAddressesLimiter.consumeToken(accountKey);
  }

  function refundToken(accountKey, clientAddress) {
    singleAddressLimiter.refundToken(`${accountKey} ${clientAddress}`);
    allAddressesLimiter.refundToken(accountKey);
  }

  return { consumeToken, refundToken };
}
