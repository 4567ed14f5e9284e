import type { BusinessProfile } from '@persiana/contracts/business';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { buildSlug } from '@persiana/domain/store/addresses';
import { STORE_PALETTES } from '@persiana/domain/store/palettes';
import { generateId } from '../../db/model';
import { buildInsert, sql } from '../../db/sql';
import type { CommandContext, RequestContext } from '../../http/context';
import { getPreferredAddress, getStoreUrl } from '../../storefront/storefront';
import { recordAudit } from '../audit';
import { Store } from './models';

const MAX_STARTING_SLUG_LENGTH = 40;

/** A store that can be published as it is. */
function buildStartingDraft({ name, logoImageId }: BusinessProfile, branchId: string): StoreConfig {
  const [{ brandColor, backgroundColor }] = STORE_PALETTES;
  const slug = buildSlug(name.slice(0, MAX_STARTING_SLUG_LENGTH));
  return {
    name,
    slug: slug.length >= 3 ? slug : buildSlug(`tienda ${slug}`),
    description: null,
    email: null,
    phone: null,
    logoImageId,
    brandColor,
    backgroundColor,
    sections: [
      {
        type: 'banner',
        title: 'Lo de siempre, ahora también online',
        subtitle: 'Elegí desde donde estés y nosotros te lo preparamos.',
        imageId: null,
        buttonLabel: 'Ver productos',
        categoryId: null,
      },
      {
        type: 'productGrid',
        title: 'Novedades',
        categoryId: null,
        sortOrder: 'newest',
        productCount: 8,
      },
    ],
    branchId,
    transfer: { isEnabled: false, account: null, holder: null },
    acceptsPaymentOnPickup: true,
    acceptsOnlinePayment: false,
    pickupBranchIds: [branchId],
    ownShipping: { isEnabled: false, zones: [], freeThreshold: null },
    offersCarrier: false,
  };
}

/** The business's store, created on first use. Inside a transaction it is also locked. */
export async function ensureStore(context: RequestContext): Promise<Store> {
  const { businessId, transaction } = context;
  const [branchId = ''] = context.branchIds;
  const query = { where: { businessId }, transaction, lock: transaction?.LOCK.UPDATE };
  const existing = await Store.findOne(query);
  if (existing) return existing;

  const row = { id: generateId(), draft: buildStartingDraft(context.business, branchId) };
  await context.query(sql`${buildInsert('stores', businessId, [row])} ON CONFLICT DO NOTHING`);
  return Store.findOne({ ...query, rejectOnEmpty: true });
}

export function getPublishedUrl({ runtime }: RequestContext, store: Store, slug: string): string {
  return getStoreUrl(
    runtime,
    getPreferredAddress(slug, store.isDomainVerified ? store.domain : null),
  );
}

export async function recordStoreChange(context: CommandContext, store: Store, label: string) {
  await recordAudit(context, [{ action: 'update', entity: 'store', entityId: store.id, label }]);
  context.publish('store');
}
