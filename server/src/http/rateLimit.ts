/** Rate limits are counted in PostgreSQL, so they hold across server processes. */
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Runtime } from '../runtime';
import { HttpError } from './errors';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

/** The key of a limit per IP address. An IPv6 subscriber has a whole /64, so that counts as one. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (!(address instanceof ipaddr.IPv6)) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}

function createLimiter(runtime: Runtime, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: runtime.auxiliaryPool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt, even if the caller's transaction rolls back, and throws a 429 past the limit. */
export async function consumeRateLimit(runtime: Runtime, limit: RateLimit, key: string) {
  try {
    await createLimiter(runtime, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const minutes = Math.ceil(rejection.msBeforeNext / 60_000);
    const delay = minutes > 1 ? `${minutes} minutos` : 'un minuto';
    throw new HttpError(429, 'rate_limited', `Hubo demasiados intentos. Probá en ${delay}.`);
  }
}

export async function resetRateLimit(runtime: Runtime, limit: RateLimit, key: string) {
  await createLimiter(runtime, limit).delete(key);
}
