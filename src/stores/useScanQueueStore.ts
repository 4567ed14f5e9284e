import { create } from 'zustand';
import type { QueuedScan } from '@/persistence/scanQueue';

export const useScanQueueStore = create<{ scans: QueuedScan[] }>(() => ({ scans: [] }));
