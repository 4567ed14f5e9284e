import { createProcessLock, type RunExclusive } from './exclusiveLock';

/** Web Locks span the browser's tabs, but are withheld from a page served by plain HTTP. */
export const runExclusive: RunExclusive = window.isSecureContext
  ? async (name, work) => navigator.locks.request(name, work)
  : createProcessLock();
