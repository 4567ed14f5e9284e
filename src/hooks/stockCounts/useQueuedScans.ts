import type { QueuedScan } from '@/persistence/scanQueue';
import { useScanQueueStore } from '@/stores/useScanQueueStore';
import { useWorkspace } from '../useWorkspace';

/** The user's scans for `countId` that are on this device and not counted yet. */
export function useQueuedScans(countId: string): QueuedScan[] {
  const { user } = useWorkspace();
  const scans = useScanQueueStore((state) => state.scans);
  return scans.filter(({ userId, command }) => userId === user.id && command.countId === countId);
}
