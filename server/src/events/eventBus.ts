/** Passes change events between server processes through LISTEN/NOTIFY. */
import { chunk, throttle, uniqBy } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { ChangeEvent } from '@persiana/contracts/core/events';

const CHANNEL = 'persiana_changes';
const BATCH_INTERVAL_MS = 100;
const RECONNECT_DELAY_MS = 1000;
/** Keeps a notification under PostgreSQL's limit of 8000 bytes. */
const EVENTS_PER_NOTIFICATION = 80;

interface Notification {
  businessId: string;
  changes: ChangeEvent[];
}

interface Subscriber {
  onChanges(changes: ChangeEvent[]): void;
  /** Events may be missed from now on: the device must reconnect and pull. */
  onDisconnect(): void;
}

export interface EventBus {
  publish(businessId: string, changes: ChangeEvent[]): void;
  /** Returns the function that unsubscribes. */
  subscribe(businessId: string, subscriber: Subscriber): () => void;
  disconnectSubscribers(): void;
  stop(): Promise<void>;
}

export async function startEventBus(pool: Pool, logger: Logger): Promise<EventBus> {
  const subscribersByBusiness = new Map<string, Set<Subscriber>>();
  const unsentChanges = new Map<string, ChangeEvent[]>();
  let listener: PoolClient | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function sendBatch(): Promise<void> {
    const payloads = [...unsentChanges].flatMap(([businessId, allChanges]) =>
      chunk(
        uniqBy(allChanges, ({ topic, branchId }) => `${topic}:${branchId}`),
        EVENTS_PER_NOTIFICATION,
      ).map((changes) => JSON.stringify({ businessId, changes } satisfies Notification)),
    );
    unsentChanges.clear();
    try {
      await pool.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
    } catch (err) {
      logger.warn({ err }, 'change events were not sent');
    }
  }
  const scheduleBatch = throttle(() => void sendBatch(), BATCH_INTERVAL_MS);

  function disconnectSubscribers(): void {
    for (const subscribers of subscribersByBusiness.values()) {
      for (const subscriber of subscribers) subscriber.onDisconnect();
    }
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(
      () => startListening().then(disconnectSubscribers, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  async function startListening(): Promise<void> {
    const client = await pool.connect();
    client.on('notification', ({ payload = '' }) => {
      const { businessId, changes } = JSON.parse(payload) as Notification;
      subscribersByBusiness.get(businessId)?.forEach((subscriber) => subscriber.onChanges(changes));
    });
    try {
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      client.release(true);
      throw error;
    }
    listener = client;
    client.once('error', () => {
      listener = undefined;
      client.release(true);
      scheduleReconnect();
    });
  }

  await startListening();

  return {
    publish(businessId, changes) {
      if (changes.length === 0) return;
      unsentChanges.set(businessId, [...(unsentChanges.get(businessId) ?? []), ...changes]);
      scheduleBatch();
    },
    subscribe(businessId, subscriber) {
      const subscribers = subscribersByBusiness.get(businessId) ?? new Set();
      subscribersByBusiness.set(businessId, subscribers.add(subscriber));
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          subscribersByBusiness.delete(businessId);
        }
      };
    },
    disconnectSubscribers,
    async stop() {
      clearTimeout(reconnectTimer);
      scheduleBatch.cancel();
      await sendBatch();
      listener?.release(true);
    },
  };
}
