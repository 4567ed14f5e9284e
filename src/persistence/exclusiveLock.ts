import { memoize, Mutex } from 'es-toolkit';

/** Runs `work` while no other holder of the lock called `name` runs. */
export type RunExclusive = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Named locks within one JavaScript runtime. */
export function createProcessLock(): RunExclusive {
  const getMutex = memoize((_name: string) => new Mutex());
  return async (name, work) => {
    const mutex = getMutex(name);
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
      if (!mutex.isLocked) getMutex.cache.delete(name);
    }
  };
}
