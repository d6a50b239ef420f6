import { LRUCache } from 'lru-cache';
import { ApiError } from './errors.js';

const MAX_BUCKET_COUNT = 100_000;

/** An in-memory token bucket per key: a burst of `capacity`, then one more every `refillIntervalMs`. */
export function createRateLimiter(clock, { capacity, refillIntervalMs }) {
  // `maxSize` bounds the cache without the up-front allocation that `max` makes.
  const buckets = new LRUCache({ maxSize: MAX_BUCKET_COUNT, sizeCalculation: () => 1 });

  function refillBucket(key) {
    const now = clock.now();
    if (!buckets.has(key)) buckets.set(key, { tokenCount: capacity, updatedAt: now });
    const bucket = buckets.get(key);
    const elapsedMs = Math.max(0, now - bucket.updatedAt);
    bucket.tokenCount = Math.min(capacity, bucket.tokenCount + elapsedMs / refillIntervalMs);
    bucket.updatedAt = now;
    return bucket;
  }

  /** Returns false when the bucket of `key` is empty. */
  function tryConsumeToken(key) {
    const bucket = refillBucket(key);
    if (bucket.tokenCount < 1) return false;
    bucket.tokenCount -= 1;
    return true;
  }

  /** Throws a 429 when the bucket of `key` holds fewer than `count` tokens. */
  function consumeToken(key, count = 1) {
    const bucket = refillBucket(key);
    if (bucket.tokenCount < count) {
      const retryAfterSeconds = Math.ceil(((count - bucket.tokenCount) * refillIntervalMs) / 1000);
      const values = { minutes: Math.ceil(retryAfterSeconds / 60) };
      throw new ApiError(429, 'tooManyAttempts', { retryAfterSeconds, values });
    }
    bucket.tokenCount -= count;
  }

  /** Returns a consumed token, for limits that count only some outcomes. */
  function refundToken(key) {
    refillBucket(key).tokenCount += 1;
  }

  return { consumeToken, tryConsumeToken, refundToken };
}
