import type { Request } from 'express';
import type { Runtime } from '../runtime';
import type { AuthenticatedSession, FindSession } from './context';
import { createUnauthorizedError } from './errors';

const BEARER_HEADER = /^Bearer ([\w-]{1,200})$/i;

export async function authenticateRequest(
  runtime: Runtime,
  findSession: FindSession,
  request: Request,
): Promise<AuthenticatedSession> {
  const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
  const session = token ? await findSession(runtime, token) : null;
  if (!session) throw createUnauthorizedError();
  return session;
}
