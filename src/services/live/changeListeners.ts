import { TOPIC_PERMISSIONS, type Topic } from '@persiana/contracts/core/events';
import { invalidateTopics } from '../api/queryCache';

const ALL_TOPICS = Object.keys(TOPIC_PERMISSIONS) as Topic[];

const listeners = new Set<{ topics: readonly Topic[]; onChange(): void }>();

/** Calls `onChange` when one of `topics` may have changed. Returns the function that unsubscribes. */
export function subscribeToTopics(topics: readonly Topic[], onChange: () => void): () => void {
  const listener = { topics, onChange };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** With no topics, everything is pulled again: after a reconnect or one of this device's commands. */
export function announceChanges(changedTopics: readonly Topic[] = ALL_TOPICS): void {
  void invalidateTopics(changedTopics);
  for (const { topics, onChange } of listeners) {
    if (topics.some((topic) => changedTopics.includes(topic))) onChange();
  }
}
