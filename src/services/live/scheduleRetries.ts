import type { Topic } from '@persiana/contracts/core/events';
import { subscribeToTopics } from './changeListeners';

const RETRY_INTERVAL_MS = 15_000;

/** Calls `send` periodically, on reconnect and when `topic` changes. Returns the stop function. */
export function scheduleRetries(topic: Topic, send: () => Promise<void>): () => void {
  const timer = setInterval(send, RETRY_INTERVAL_MS);
  const unsubscribe = subscribeToTopics([topic], send);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
