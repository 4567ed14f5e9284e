import type { Session, SessionBranch } from '@persiana/contracts/auth';
import type { BusinessProfile } from '@persiana/contracts/business';
import type { Access } from '@persiana/contracts/core/endpoint';
import { listPermittedBranchIds, type Permission } from '@persiana/domain/access/permissions';
import { createScope, type Scope, type TransactionScope } from '../db/scope';
import type { Runtime } from '../runtime';
import { createForbiddenError } from './errors';

export interface AuthenticatedSession extends Session {
  sessionId: string;
}

export type FindSession = (runtime: Runtime, token: string) => Promise<AuthenticatedSession | null>;

/** A request from a member of a business. */
export interface RequestContext extends Scope {
  userId: string;
  sessionId: string;
  user: Session['user'];
  business: BusinessProfile;
  /** All of the user's branches, with their role at each. */
  branches: SessionBranch[];
  /** The branches where the endpoint's permission holds. Filter every list and total by these. */
  branchIds: string[];
}

export type CommandContext = RequestContext & TransactionScope;

/** Whether the user has `permission` at `branchId`, or at any branch when that is omitted. */
export function isPermitted(
  { branches }: Pick<Session, 'branches'>,
  permission: Permission,
  branchId?: string | null,
): boolean {
  const branchIds = listPermittedBranchIds(branches, permission);
  return branchId ? branchIds.includes(branchId) : branchIds.length > 0;
}

/** Call this with the branch of every record that a request names by id. */
export function assertBranchAccess(context: RequestContext, branchId: string): SessionBranch {
  const branch = context.branches.find((candidate) => candidate.id === branchId);
  if (!branch || !context.branchIds.includes(branchId)) {
    throw createForbiddenError('No tenés permiso para hacer esto en esa sucursal.');
  }
  return branch;
}

export function createRequestContext(
  runtime: Runtime,
  { sessionId, user, business, branches }: AuthenticatedSession,
  access: Exclude<Access, 'public' | 'signedIn'>,
): RequestContext {
  if (!business) throw createForbiddenError('Primero completá los datos de tu comercio.');
  const branchIds = access === 'member' ? user.branchIds : listPermittedBranchIds(branches, access);
  if (access !== 'member' && branchIds.length === 0) throw createForbiddenError();
  const scope = createScope(runtime, business.id);
  return { ...scope, userId: user.id, sessionId, user, business, branches, branchIds };
}
