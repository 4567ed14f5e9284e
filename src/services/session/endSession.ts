import { purgeReplica } from '@/persistence/storedReplicas';
import { clearStoredSession } from '@/persistence/storedSession';
import { useSessionStore } from '@/stores/useSessionStore';
import { clearQueryCache } from '../api/queryCache';

/** Returns the app to sign-in and erases the customers. The catalog and the queues are kept. */
export async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  const businessId = useSessionStore.getState().session?.business?.id;
  useSessionStore.setState({ token: null, session: null, branchId: null, hasExpired });
  // Not awaited: a download that got a 401 calls this while it holds the replica's lock.
  if (businessId) purgeReplica(businessId, 'customers').catch(console.warn);
  await Promise.all([clearStoredSession(), clearQueryCache()]);
}
