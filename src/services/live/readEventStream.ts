import { debounce } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import {
  EVENT_STREAM_PATH,
  HEARTBEAT_INTERVAL_MS,
  type ChangeEvent,
} from '@persiana/contracts/core/events';
import { getServerUrl } from '../api/serverUrl';

const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

/** Reads one connection until it ends, and resolves with its HTTP status. */
export async function readEventStream(
  token: string,
  controller: AbortController,
  onMessage: (changes: ChangeEvent[]) => void,
): Promise<number> {
  // A connection can die with no error; missing heartbeats are the only sign.
  const restartIdleTimer = debounce(() => controller.abort(), IDLE_TIMEOUT_MS);
  restartIdleTimer();
  try {
    const response = await fetch(getServerUrl() + EVENT_STREAM_PATH, {
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    if (!response.ok || !response.body) return response.status;

    const parser = createParser({
      onEvent: ({ data }) => onMessage(JSON.parse(data) as ChangeEvent[]),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    return response.status;
  } finally {
    restartIdleTimer.cancel();
  }
}
