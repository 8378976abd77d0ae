import { randomBytes } from 'node:crypto';
import { fingerprint } from '../runtime/secrets';

// Thirty-two signs, without those that are misread for each other (I, O, 0, 1).
const SIGNS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** A code that can be read out over the phone, in groups of four: 5 bits for each byte. */
export function readableCode(bytes: Uint8Array = randomBytes(12)): string {
  return Array.from(
    bytes,
    (byte, at) => (at > 0 && at % 4 === 0 ? '-' : '') + SIGNS[byte % SIGNS.length],
  ).join('');
}

/** The same however the code was typed. */
export function codeHash(code: string): string {
  return fingerprint(code.toUpperCase().replace(/[\s-]/g, ''));
}
