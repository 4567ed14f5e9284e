import { clearStoredSession } from '@/persistence/storedSession';
import { useSessionStore } from '@/stores/useSessionStore';
import { clearQueryCache } from '../api/queryCache';

/** Returns the app to sign-in. Queued sales are stored apart from this and are kept. */
export async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSessionStore.setState({ token: null, session: null, branchId: null, hasExpired });
  await Promise.all([clearStoredSession(), clearQueryCache()]);
}
