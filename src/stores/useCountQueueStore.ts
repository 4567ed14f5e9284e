import { create } from 'zustand';
import type { QueuedEntry } from '@/persistence/countQueue';

export const useCountQueueStore = create<{ entries: QueuedEntry[] }>(() => ({ entries: [] }));
