/**
 * The durable queue of counter sales: one record per sale, removed only when the server has it.
 *
 * An entry is *confirming* while `confirm` holds its lock, and *handed over* from then on. A crash
 * releases the lock, so an entry that was cut short is sent like any other.
 */
import { attempt, delay, noop, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { SaleCommand } from '@persiana/contracts/pos';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Receipt } from '@persiana/domain/sales/receipt';
import type { RunExclusive } from './exclusiveLock';
import type { KeyValueStorage } from './keyValueStorage';

// Never versioned: entries written before an upgrade must still be found.
const KEY_PREFIX = 'saleQueue.';

export interface QueuedSale {
  command: SaleCommand;
  receipt: Receipt;
  userId: string;
  userName: string;
  /** The server's answer to the last attempt, if it did not take the sale. */
  errorMessage?: string;
}

export interface QueueSnapshot {
  /** Oldest first. */
  sales: QueuedSale[];
  /** Records that cannot be parsed. They are kept. */
  unreadableCount: number;
}

export interface SendFailure {
  /** The HTTP status, or null when the server did not answer. */
  status: number | null;
  code: string;
  message: string;
}

interface SaleQueueOptions {
  storage: KeyValueStorage;
  /** Resolves with null when the server took the sale. It never rejects. */
  send(command: SaleCommand): Promise<SendFailure | null>;
  runExclusive: RunExclusive;
  onChange?(snapshot: QueueSnapshot): void;
}

const entrySchema = z.object({
  command: z.object({ commandId: z.string(), branchId: z.string(), soldAt: z.string() }),
  userId: z.string(),
});

function parseEntry(text: string): QueuedSale | null {
  const [, entry] = attempt(() => JSON.parse(text) as QueuedSale);
  return entrySchema.safeParse(entry).success ? entry : null;
}

function isUnreachable({ status }: SendFailure): boolean {
  return status === null || status === 401;
}

export function isRefusal({ status }: SendFailure): boolean {
  return status !== null && status < 500 && status !== 401 && status !== 429;
}

export function createSaleQueue({ storage, send, runExclusive, onChange }: SaleQueueOptions) {
  const confirmingKeys = new Set<string>();
  const getKey = (sale: QueuedSale) => KEY_PREFIX + sale.command.commandId;
  const writeEntry = (sale: QueuedSale) => storage.setItem(getKey(sale), JSON.stringify(sale));

  /** Reads the handed-over entries, those of other tabs included, and reports them to `onChange`. */
  async function refresh(): Promise<QueueSnapshot> {
    const keys = (await storage.listKeys(KEY_PREFIX)).filter((key) => !confirmingKeys.has(key));
    const records = (await storage.getItems(keys)).filter((text) => text !== null);
    const sales = records.map(parseEntry).filter((sale) => sale !== null);
    const snapshot = {
      sales: sortBy(sales, [(sale) => sale.command.soldAt]),
      unreadableCount: records.length - sales.length,
    };
    onChange?.(snapshot);
    return snapshot;
  }

  async function sendEntry(sale: QueuedSale, isHandedOver: boolean): Promise<SendFailure | null> {
    const failure = await send({ ...sale.command, isHandedOver });
    // An id is never given to two sales, so a reused one was recorded before a server upgrade.
    if (failure && failure.code !== 'command_reused') return failure;
    // An entry that cannot be removed is sent again, which the server ignores.
    await storage.removeItem(getKey(sale)).catch(noop);
    return null;
  }

  /** Queues a sale that is handed over without asking the server. Rejects if it cannot be stored. */
  async function enqueue(sale: QueuedSale): Promise<void> {
    await writeEntry(sale);
    await refresh().catch(noop);
  }

  /**
   * Queues a sale and sends it. Rejects, leaving nothing queued, if it cannot be stored or the server
   * refuses it within `handOverAfterMs`. After that the request goes on and the sale is a fact.
   */
  async function confirm(sale: QueuedSale, handOverAfterMs: number): Promise<void> {
    const key = getKey(sale);
    const timer = new AbortController();
    confirmingKeys.add(key);
    try {
      await runExclusive(key, async () => {
        await writeEntry(sale);
        const request = sendEntry(sale, false);
        request.then(refresh).catch(noop);
        const timeout = delay(handOverAfterMs, { signal: timer.signal });
        const failure = await Promise.race([request, timeout]);
        if (failure && isRefusal(failure)) {
          await storage.removeItem(key);
          throw new RuleViolation(failure.code, failure.message);
        }
      });
    } finally {
      timer.abort();
      confirmingKeys.delete(key);
      await refresh().catch(noop);
    }
  }

  async function resendEntry(sale: QueuedSale): Promise<SendFailure | null> {
    // Another tab may have sent it, or had it refused, while this one waited for the lock.
    if ((await storage.getItem(getKey(sale))) === null) return null;
    const failure = await sendEntry(sale, true);
    if (failure && !isUnreachable(failure)) {
      await writeEntry({ ...sale, errorMessage: failure.message });
    }
    return failure;
  }

  /** Sends the selected entries in order. One that fails is kept and does not hold up the rest. */
  async function flush(shouldSend: (sale: QueuedSale) => boolean): Promise<QueueSnapshot> {
    const { sales } = await refresh();
    for (const sale of sales) {
      if (!shouldSend(sale)) continue;
      const failure = await runExclusive(getKey(sale), () => resendEntry(sale));
      if (failure && isUnreachable(failure)) break;
    }
    return refresh();
  }

  return { enqueue, confirm, flush, refresh };
}
