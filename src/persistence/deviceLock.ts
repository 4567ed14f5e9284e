import { createProcessLock } from './exclusiveLock';

export const runExclusive = createProcessLock();
