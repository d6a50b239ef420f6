import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const scryptAsync = promisify(scrypt);
// One of OWASP's scrypt settings, chosen for its small memory use: 16 MiB a hash.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

function deriveKey(password, salt, cost) {
  return scryptAsync(password.normalize('NFKC'), salt, KEY_BYTES, cost);
}

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** A null `passwordHash` takes as long as a real one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}
