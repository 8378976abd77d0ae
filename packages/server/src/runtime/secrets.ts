import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Everything that rests on the server's one secret, which backups do not contain. */
export interface Secrets {
  /** A key for one purpose, so that no two uses share one. */
  key(purpose: string): Uint8Array;
  sign(purpose: string, text: string): string;
  /** Encrypts for storage. */
  seal(text: string): string;
  /** Null for what another secret sealed, as after a restore without the key. */
  unseal(sealed: string): string | null;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createSecrets(secret: string): Secrets {
  const key = (purpose: string): Uint8Array =>
    new Uint8Array(createHmac('sha256', secret).update(purpose).digest());
  const sealingKey = key('sealing');
  return {
    key,
    sign: (purpose, text) => createHmac('sha256', key(purpose)).update(text).digest('base64url'),
    seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      try {
        const decipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, NONCE_BYTES));
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        return Buffer.concat([
          decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
          decipher.final(),
        ]).toString();
      } catch {
        return null;
      }
    },
  };
}

/** The secret in `file`, made on first use. */
export function keptSecret(file: string): string {
  if (!existsSync(file)) writeFileSync(file, randomToken(32), { mode: 0o600, flush: true });
  return readFileSync(file, 'utf8').trim();
}

/** URL-safe. The default 16 bytes give 22 characters. */
export function randomToken(bytes = 16): string {
  return randomBytes(bytes).toString('base64url');
}

/** What is stored in place of a random credential, to find it by. */
export function fingerprint(value: string | Buffer): string {
  return createHash('sha256').update(value).digest('base64url');
}

export function sameSecret(one: string, other: string): boolean {
  return timingSafeEqual(Buffer.from(fingerprint(one)), Buffer.from(fingerprint(other)));
}
