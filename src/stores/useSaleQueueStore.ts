import { create } from 'zustand';
import type { QueueSnapshot } from '@/persistence/saleQueue';

/** The handed-over sales on this device, whoever made them. */
export const useSaleQueueStore = create<QueueSnapshot>(() => ({ sales: [], unreadableCount: 0 }));
