import { createCustomer } from './customers';
import { waitForDocument } from './documents';
import { createProduct } from './products';
import { confirmSale, waitForInvoice } from './sales';
import { generateCuit } from './shop';

export function buildNote(invoice, amount, overrides = {}) {
  return {
    invoiceId: invoice.id,
    amount,
    reason: 'Diferencia de precio',
    vatRate: '21',
    ...overrides,
  };
}

export async function issueAuthorizedDocument(shop, endpoint, input) {
  return waitForDocument(shop, (await shop.admin.call(endpoint, input)).documentId);
}

export async function createMixedRateInvoice(shop) {
  const customer = await createCustomer(shop, {
    name: 'Ferretería Güemes',
    cuit: generateCuit(),
    vatCondition: 'RI',
  });
  const products = await Promise.all(
    ['21', '21', '21', '10.5'].map((vatRate) => createProduct(shop, { price: 10_000, vatRate })),
  );
  return waitForInvoice(shop, await confirmSale(shop, products, { customerId: customer.id }));
}

export async function getAuthorityCopy(server, { cae }) {
  return (await server.standIns.tax.listAuthorized()).find((record) => record.cae === cae).document;
}
