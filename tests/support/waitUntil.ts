import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met after ${timeoutMs} ms: ${getValue}`);
}
