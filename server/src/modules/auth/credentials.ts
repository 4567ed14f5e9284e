import { hash, randomBytes, randomInt } from 'node:crypto';
import type { RateLimit } from '../../http/rateLimit';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_LIFETIME_DAYS = 90;

export const CODES_PER_ADDRESS: RateLimit = { name: 'code', maxAttempts: 5, windowSeconds: 900 };
export const CODES_PER_IP: RateLimit = { name: 'code-ip', maxAttempts: 60, windowSeconds: 900 };
export const CHECKS_PER_IP: RateLimit = { name: 'verify-ip', maxAttempts: 120, windowSeconds: 900 };

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashSignInCode(email: string, code: string): string {
  return hash('sha256', `${email}:${code}`);
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
