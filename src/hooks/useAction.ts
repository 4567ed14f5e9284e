import { useRef, useState } from 'react';
import { describeError } from '@/services/api/ApiError';
import { showToast } from '@/stores/useFeedbackStore';

/** Runs a button's work once at a time, and shows a failure as a toast. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  // State would update too late to stop a double tap.
  const isRunning = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      showToast(describeError(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
