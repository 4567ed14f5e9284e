import { isEqual } from 'es-toolkit';
import type { StoreDetail } from '@persiana/contracts/store';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { renderPreview } from '../../storefront/renderPreview';
import { connectIntegration } from '../connections';
import { getCallbackUrl } from '../orders';
import { listDnsRecords } from './storeDomain';
import { ensureStore, getPublishedUrl } from './storeRow';

export async function getStore(context: RequestContext): Promise<StoreDetail> {
  const store = await ensureStore(context);
  const { version, draft, published, slug, domain } = store;
  const visibleProducts = await context.query(sql`
    SELECT id FROM products
    WHERE business_id = ${context.businessId} AND is_store_visible AND NOT is_archived LIMIT 1`);
  const messaging = await connectIntegration(context, 'messaging');
  return {
    version,
    draft,
    url: store.isOpen && slug ? getPublishedUrl(context, store, slug) : null,
    hasUnpublishedChanges: !isEqual(draft, published),
    hasVisibleProducts: visibleProducts.length > 0,
    isPaymentServiceConnected: (await connectIntegration(context, 'payments')) !== null,
    isCarrierConnected: (await connectIntegration(context, 'shipping')) !== null,
    messagingCallbackUrl: messaging && getCallbackUrl(context, 'messaging'),
    domain: domain
      ? {
          name: domain,
          isVerified: store.isDomainVerified,
          records: listDnsRecords(context, store, domain),
        }
      : null,
  };
}

export async function previewStore(context: RequestContext) {
  const { draft } = await ensureStore(context);
  return { html: await renderPreview(context, draft) };
}
