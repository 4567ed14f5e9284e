import { isEqual, noop } from 'es-toolkit';
import { authApi, type Session } from '@persiana/contracts/auth';
import { teamApi } from '@persiana/contracts/team';
import { readStoredSession, storeProfile, storeToken } from '@/persistence/storedSession';
import { useSessionStore } from '@/stores/useSessionStore';
import { callApi } from '../api/callApi';
import { clearQueryCache } from '../api/queryCache';
import { endSession } from './endSession';
import { listActiveBranches } from './listActiveBranches';

/** Keeps the chosen branch while the user still has it. A single branch needs no choosing. */
function resolveBranchId(session: Session, preferredId: string | null): string | null {
  const branchIds = listActiveBranches(session).map(({ id }) => id);
  if (preferredId && branchIds.includes(preferredId)) return preferredId;
  return branchIds.length === 1 ? (branchIds[0] ?? null) : null;
}

async function applySession(session: Session, preferredBranchId: string | null): Promise<void> {
  const profile = { session, branchId: resolveBranchId(session, preferredBranchId) };
  await storeProfile(profile);
  if (useSessionStore.getState().token) useSessionStore.setState(profile);
}

function hasLostAccess(previous: Session, next: Session): boolean {
  return previous.branches.some(
    ({ id, role }) => !next.branches.some((branch) => branch.id === id && branch.role === role),
  );
}

/** Loads the last session from the device, so that the app opens with no connection. */
export async function restoreSession(): Promise<void> {
  const stored = await readStoredSession().catch(() => null);
  useSessionStore.setState({ ...stored, isRestored: true });
}

export async function startSession({ token, ...session }: Session & { token: string }) {
  await storeToken(token);
  useSessionStore.setState({ token, hasExpired: false });
  await applySession(session, null);
}

export async function refreshSession(): Promise<void> {
  const requestToken = useSessionStore.getState().token;
  const next = await callApi(authApi.getSession, {});
  const { token, session, branchId } = useSessionStore.getState();
  if (!session || token !== requestToken || isEqual(session, next)) return;
  await applySession(next, branchId);
  if (hasLostAccess(session, next)) await clearQueryCache();
}

export async function acceptInvitation(invitationId: string): Promise<void> {
  // Also after a failure: an earlier attempt may have succeeded and lost its reply.
  await callApi(teamApi.acceptInvitation, { invitationId }).finally(refreshSession);
}

export async function selectBranch(branchId: string): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) await applySession(session, branchId);
}

export async function signOutUser(): Promise<void> {
  // With no connection the token cannot be revoked, but it is still erased from this device.
  void callApi(authApi.signOutUser, {}).catch(noop);
  await endSession({ hasExpired: false });
}
