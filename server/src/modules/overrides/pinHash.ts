import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { RateLimit } from '../../http/rateLimit';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

export const PIN_ATTEMPTS_PER_MANAGER: RateLimit = {
  name: 'pin',
  maxAttempts: 5,
  windowSeconds: 900,
};

interface PinHash {
  salt: Buffer;
  hash: Buffer;
}

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export async function hashPin(pin: string): Promise<PinHash> {
  const salt = randomBytes(SALT_BYTES);
  return { salt, hash: await deriveKey(pin, salt, HASH_BYTES) };
}

export async function matchesPin(pin: string, { salt, hash }: PinHash): Promise<boolean> {
  return timingSafeEqual(await deriveKey(pin, salt, HASH_BYTES), hash);
}
