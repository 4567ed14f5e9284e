/** Runs `task` one at a time. Calls made during a run are served together by one further run. */
export function createCoalescingRunner(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      currentRun = null;
    }
  }

  return () => {
    isRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  };
}
