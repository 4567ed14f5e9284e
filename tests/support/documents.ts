import { authApi } from '@persiana/contracts/auth';
import { documentsApi } from '@persiana/contracts/documents';
import { quotesApi } from '@persiana/contracts/quotes';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createProduct } from './products';
import { confirmSale, waitForInvoice } from './sales';
import { waitUntil } from './waitUntil';

export function getDocument(shop, documentId) {
  return shop.admin.call(documentsApi.getDocument, { documentId });
}

export function waitForDocument(shop, documentId, status = 'authorized') {
  return waitUntil(async () => {
    const document = await getDocument(shop, documentId);
    return document.status === status && document;
  });
}

export function retryDocument(shop, { id }, correction = {}) {
  return shop.admin.call(documentsApi.retryDocument, { documentId: id, ...correction });
}

/** Sells a new product and resolves with the id of the sale. Other options go to `confirmSale`. */
export async function sellProduct(shop, { price = 121_000, quantity = 1000, ...options } = {}) {
  return confirmSale(shop, [{ ...(await createProduct(shop, { price })), quantity }], options);
}

export async function createAuthorizedInvoice(shop, options = {}) {
  return waitForInvoice(shop, await sellProduct(shop, options));
}

/** Leaves the tax stand-in in `mode`, so that the invoice stays pending until the test changes that. */
export async function createDelayedInvoice(shop, { mode = 'fail', ...options } = {}) {
  shop.server.standIns.switches.tax.mode = mode;
  return waitForInvoice(shop, await sellProduct(shop, options), (invoice) => invoice.statusMessage);
}

export async function createRejectedInvoice(shop, options = {}) {
  const { tax } = shop.server.standIns;
  tax.rejection = { code: 10015, message: 'El receptor no figura en el padrón.' };
  try {
    return await waitForInvoice(
      shop,
      await sellProduct(shop, options),
      ({ status }) => status === 'rejected',
    );
  } finally {
    tax.rejection = null;
  }
}

/** What the tax stand-in has authorized for the shop's CUIT, by series and number. */
export async function listAuthorityRecords(shop) {
  const records = await shop.server.standIns.tax.listAuthorized();
  return records.filter(({ document }) => document.sellerCuit === shop.cuit);
}

export function buildQuote(shop, items, overrides = {}) {
  return {
    branchId: shop.branchId,
    validUntil: shiftDate(getBusinessDate(), 7),
    lines: items.map(({ variantId, quantity = 1000 }) => ({ variantId, quantity })),
    ...overrides,
  };
}

export async function createQuote(shop, items, overrides = {}) {
  const { documentId } = await shop.admin.call(
    quotesApi.createQuote,
    buildQuote(shop, items, overrides),
  );
  return getDocument(shop, documentId);
}

/** The shop's current tax settings, with both regulation switches answered "no". */
export async function buildTaxSettings(shop, overrides = {}) {
  const { business } = await shop.admin.call(authApi.getSession);
  const switches = { issuesAToMonotributo: false, showsVatTransparency: false };
  return {
    ...taxSettingsApi.updateTaxSettings.input.parse({ ...business, ...switches, branches: [] }),
    ...overrides,
  };
}

export async function updateTaxSettings(shop, overrides = {}) {
  await shop.admin.call(taxSettingsApi.updateTaxSettings, await buildTaxSettings(shop, overrides));
}

/** Extends the shop's back-off indefinitely, so that only a manual retry sends its documents. */
export function suspendAutomaticRetry(shop) {
  return waitUntil(async () => {
    const { rowCount } = await shop.server.pool.query(
      "UPDATE series_leases SET expires_at = 'infinity' WHERE business_id = $1 AND holder_id IS NULL",
      [shop.businessId],
    );
    return rowCount > 0;
  });
}
