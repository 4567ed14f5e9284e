import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { setOnline, useConnectionStore } from '@/stores/useConnectionStore';
import { getServerUrl } from '../api/serverUrl';
import { refreshSession } from '../session/sessionActions';
import { announceChanges, subscribeToTopics } from './changeListeners';
import { readEventStream } from './readEventStream';

const FIRST_RETRY_MS = 500;
const MAX_RETRY_MS = 8000;
/** A stream that ends sooner counts as a failure for the back-off. */
const MIN_STABLE_STREAM_MS = 10_000;

/** Its outcome also tells whether the server is reachable and the token still valid. */
function checkSession(): void {
  refreshSession().catch(noop);
}

/** Keeps one event stream open, reconnecting with back-off. Returns the function that stops it. */
export function startLiveUpdates(token: string): () => void {
  let controller: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;
  /** When the latest stream got its first message. Null if it got none. */
  let openedAt: number | null = null;

  async function connect(): Promise<void> {
    if (controller || isStopped) return;
    clearTimeout(retryTimer);
    controller = new AbortController();
    openedAt = null;
    await readEventStream(token, controller, (changes) => {
      setOnline(true);
      if (openedAt === null) announceChanges();
      else if (changes.length > 0) announceChanges(changes.map((change) => change.topic));
      openedAt ??= Date.now();
    }).catch(noop);
    controller = null;
    if (isStopped) return;

    checkSession();
    if (openedAt !== null && Date.now() - openedAt >= MIN_STABLE_STREAM_MS) failureCount = 0;
    const delayMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** failureCount);
    failureCount += 1;
    retryTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  /**
   * A new stream refetches everything. If one endpoint is unreachable, that ends the stream again, so
   * only a stream that failed to open skips the back-off.
   */
  function handleConnectionChange({ isOnline }: { isOnline: boolean }): void {
    if (!isOnline) controller?.abort();
    else if (openedAt === null) void connect();
  }

  // By default NetInfo probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${getServerUrl()}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && connect());
  const unsubscribeFunctions = [
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? controller?.abort() : connect(),
    ),
    useConnectionStore.subscribe(handleConnectionChange),
    subscribeToTopics(['business', 'team'], checkSession),
    () => appState.remove(),
  ];
  void connect();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    controller?.abort();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
