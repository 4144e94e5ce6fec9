import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 in hex. `purpose` keeps equal values of different kinds from sharing a hash. */
export function computeKeyedHash(key: string, purpose: 'address' | 'caller' | 'code', value: string): string {
  if (!key) throw new Error('HASH_KEY is empty');
  return createHmac('sha256', key).update(`${purpose}:${value}`).digest('hex');
}
