import type { QueuedEntry } from '@/persistence/countQueue';
import { useCountQueueStore } from '@/stores/useCountQueueStore';
import { useWorkspace } from '../useWorkspace';

/** The user's entries for `countId` that are on this device and not counted yet. */
export function useQueuedEntries(countId: string): QueuedEntry[] {
  const { user } = useWorkspace();
  const entries = useCountQueueStore((state) => state.entries);
  return entries.filter(({ userId, command }) => userId === user.id && command.countId === countId);
}
