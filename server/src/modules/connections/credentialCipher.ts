/** AES-256-GCM. A stored value is the nonce, the authentication tag and the encrypted text. */
import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Scope } from '../../db/scope';
import type { IntegrationRole } from '../../integrations/services';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const HEADER_BYTES = NONCE_BYTES + 16;

/** A key per business and role, so that a value copied to another row does not decrypt. */
export function deriveKey({ runtime, businessId }: Scope, role: IntegrationRole): Buffer | null {
  const masterKey = runtime.settings.CREDENTIALS_KEY;
  return masterKey
    ? createHmac('sha256', masterKey).update(`${businessId}/${role}`).digest()
    : null;
}

export function encryptCredential(key: Buffer, credential: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const encrypted = Buffer.concat([cipher.update(credential), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]);
}

/** Null when the value was encrypted under another CREDENTIALS_KEY. */
export function decryptCredential(key: Buffer, stored: Buffer): string | null {
  const decipher = createDecipheriv(ALGORITHM, key, stored.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(stored.subarray(NONCE_BYTES, HEADER_BYTES));
  try {
    return Buffer.concat([
      decipher.update(stored.subarray(HEADER_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
