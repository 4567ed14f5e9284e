/** Passes change events between server processes through LISTEN/NOTIFY. */
import { chunk, throttle, uniqBy } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { ChangeEvent } from '@persiana/contracts/core/events';

const CHANNEL = 'persiana_changes';
const BATCH_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 1000;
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
  let isStopped = false;

  function scheduleRetry(retry: () => void): void {
    setTimeout(() => {
      if (!isStopped) retry();
    }, RETRY_DELAY_MS).unref();
  }

  function publish(businessId: string, changes: ChangeEvent[]): void {
    if (changes.length === 0) return;
    unsentChanges.set(businessId, [...(unsentChanges.get(businessId) ?? []), ...changes]);
    scheduleBatch();
  }

  async function sendBatch(): Promise<void> {
    const notifications = [...unsentChanges].flatMap(([businessId, allChanges]) =>
      chunk(
        uniqBy(allChanges, ({ topic, branchId }) => `${topic}:${branchId}`),
        EVENTS_PER_NOTIFICATION,
      ).map((changes): Notification => ({ businessId, changes })),
    );
    unsentChanges.clear();
    const payloads = notifications.map((notification) => JSON.stringify(notification));
    try {
      await pool.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
    } catch (err) {
      logger.warn({ err }, 'change events were not sent');
      scheduleRetry(() => {
        for (const { businessId, changes } of notifications) publish(businessId, changes);
      });
    }
  }
  const scheduleBatch = throttle(() => void sendBatch(), BATCH_INTERVAL_MS);

  function disconnectSubscribers(): void {
    for (const subscribers of subscribersByBusiness.values()) {
      for (const subscriber of subscribers) subscriber.onDisconnect();
    }
  }

  function scheduleReconnect(): void {
    scheduleRetry(() => void startListening().then(disconnectSubscribers, scheduleReconnect));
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
    if (isStopped) return client.release(true);
    listener = client;
    client.once('error', () => {
      listener = undefined;
      client.release(true);
      scheduleReconnect();
    });
  }

  await startListening();

  return {
    publish,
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
      isStopped = true;
      scheduleBatch.cancel();
      await sendBatch();
      listener?.release(true);
    },
  };
}
