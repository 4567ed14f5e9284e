/**
 * Keeps stores and their rendered pages in memory. Every request first asks PostgreSQL whether
 * anything that they show has changed, so a commit by any server process shows on the next request.
 */
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { getBusinessDate } from '@persiana/domain/time';
import { markPrepared } from '../db/preparedStatements';
import { createScope, queryRows } from '../db/scope';
import { sql, type Sql } from '../db/sql';
import type { Runtime } from '../runtime';
import { loadStorefront, type StoreAddress, type Storefront, type Visit } from './storefront';

const MAX_STORE_COUNT = 1000;
const MAX_PAGE_BYTES = 64 * 1024 * 1024;

const STORE_BRANCH_IDS = sql`
  s.branch_id || ARRAY(SELECT jsonb_array_elements_text(s.published->'pickupBranchIds')::uuid)`;

const compress = promisify(gzip);

interface StoreState {
  businessId: string;
  /** The draft's, on the verified domain of a store that was never published and so is closed. */
  config: StoreConfig;
  isOpen: boolean;
  verifiedDomain: string | null;
  /**
   * Changes with the store, its business, its branches, the promotions in force and the date. For a store
   * that sells a supplier's stock, whose changes are not watched, it also changes every minute.
   */
  revision: string;
  snapshot: string;
  hasCatalogChanges: boolean;
}

interface CachedStore extends Pick<StoreState, 'revision' | 'snapshot'> {
  storefront: Storefront;
}

export type StorefrontCache = ReturnType<typeof createStorefrontCache>;

function buildChangeTest(rows: Sql, snapshot: string | null): Sql {
  return sql`EXISTS (
    SELECT FROM ${rows} AND sync_xid >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
      AND sync_xid < pg_snapshot_xmax(pg_current_snapshot())
      AND NOT pg_visible_in_snapshot(sync_xid, ${snapshot}::pg_snapshot))`;
}

async function readStoreState(
  runtime: Runtime,
  { kind, value }: StoreAddress,
  snapshot: string | null,
) {
  const now = new Date();
  const [state] = await queryRows<StoreState>(
    runtime.sequelize,
    markPrepared(sql`
    SELECT s.business_id, coalesce(s.published, s.draft) AS config, s.is_open,
      CASE WHEN s.is_domain_verified THEN s.domain END AS verified_domain,
      pg_current_snapshot()::text AS snapshot,
      concat_ws(' ', ${getBusinessDate(now)}::text, s.xmin,
        (SELECT xmin FROM businesses WHERE id = s.business_id),
        ARRAY(SELECT xmin FROM branches WHERE id = ANY (${STORE_BRANCH_IDS}) ORDER BY id),
        (SELECT date_trunc('minute', now()) FROM variant_links
          WHERE business_id = s.business_id AND is_dropship LIMIT 1),
        ARRAY(
          SELECT xmin FROM promotions
          WHERE business_id = s.business_id AND code IS NULL AND NOT is_archived
            AND tstzrange(starts_at, ends_at) @> ${now}::timestamptz)
      ) AS revision,
      ${buildChangeTest(sql`variants WHERE business_id = s.business_id`, snapshot)}
        OR ${buildChangeTest(sql`stock_lots WHERE branch_id = ANY (${STORE_BRANCH_IDS})`, snapshot)}
        AS has_catalog_changes
    FROM stores s
    WHERE ${kind === 'slug' ? sql`s.slug = ${value}` : sql`s.domain = ${value} AND s.is_domain_verified`}`),
  );
  return state;
}

export function createStorefrontCache(runtime: Runtime) {
  const stores = new LRUCache<string, CachedStore>({ max: MAX_STORE_COUNT });
  const pages = new LRUCache<string, Buffer>({
    maxSize: MAX_PAGE_BYTES,
    sizeCalculation: (page, key) => page.length + key.length,
  });
  const queuedChecks = new Map<string, Promise<Storefront | null>>();

  /** Requests of one turn of the event loop share a check, which starts after all of them arrived. */
  async function checkOnNextTurn(key: string, address: StoreAddress): Promise<Storefront | null> {
    await setImmediate();
    queuedChecks.delete(key);

    const cached = stores.get(key);
    const state = await readStoreState(runtime, address, cached?.snapshot ?? null);
    if (!state) return null;
    const { businessId, revision, snapshot, hasCatalogChanges } = state;
    if (cached?.revision === revision && !hasCatalogChanges) {
      cached.snapshot = snapshot;
      return cached.storefront;
    }
    const storefront = await loadStorefront(createScope(runtime, businessId), address, state);
    stores.set(key, { storefront, revision, snapshot });
    return storefront;
  }

  return {
    getStorefront(address: StoreAddress): Promise<Storefront | null> {
      const key = `${address.kind} ${address.value}`;
      const check = queuedChecks.get(key) ?? checkOnNextTurn(key, address);
      queuedChecks.set(key, check);
      return check;
    },

    async getPage(
      { storefront, cartItemCount, path }: Visit,
      isGzipped: boolean,
      render: () => Promise<string>,
    ) {
      const key = `${storefront.loadId} ${isGzipped} ${cartItemCount} ${path}`;
      const cachedPage = pages.get(key);
      if (cachedPage) return cachedPage;
      const text = await render();
      // The copy keeps the cache from holding zlib's whole output buffer.
      const page = isGzipped ? Buffer.from(await compress(text)) : Buffer.from(text);
      pages.set(key, page);
      return page;
    },
  };
}
