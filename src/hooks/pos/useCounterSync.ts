import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { purgeOtherReplicas } from '@/persistence/storedReplicas';
import { subscribeToTopics } from '@/services/live/changeListeners';
import { startCartStorage } from '@/services/pos/cartStorage';
import { enableOfflineStart } from '@/services/pos/enableOfflineStart';
import { startSendingQueuedSales } from '@/services/pos/sendQueuedSales';
import { syncClock } from '@/services/pos/serverClock';
import { startCatalogSync } from '@/services/pos/startCatalogSync';
import { useWorkspace } from '../useWorkspace';
import { useCounterQueries } from './useCounterQueries';

function startClockSync(): () => void {
  const sync = () => void syncClock().catch(noop);
  sync();
  return subscribeToTopics(['counterSettings'], sync);
}

/** Keeps what the counter needs on this device, from whichever screen is open. */
export function useCounterSync(): void {
  const { business, branch, user } = useWorkspace();
  useCounterQueries();
  useEffect(() => enableOfflineStart(), []);
  useEffect(() => startClockSync(), []);
  useEffect(() => startCatalogSync(business.id, branch.id), [business.id, branch.id]);
  useEffect(() => startCartStorage(user.id, branch.id), [user.id, branch.id]);
  useEffect(() => startSendingQueuedSales(), [user.id]);
  useEffect(() => {
    void purgeOtherReplicas([business.id, ...user.branchIds]);
  }, [business.id, user.branchIds]);
}
