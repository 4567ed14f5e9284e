import { retry } from 'es-toolkit';
import { customersApi } from '@persiana/contracts/customers';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { posApi } from '@persiana/contracts/pos';
import { quotesApi } from '@persiana/contracts/quotes';
import { salesApi } from '@persiana/contracts/sales';
import { syncApi } from '@persiana/contracts/sync';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';
import { buildSale, getOpenTill, type Basket } from './tills';

async function listStockedItems({ admin, mainBranchId }: DemoShop) {
  const catalog = await admin.call(syncApi.listCatalogChanges);
  const stock = await admin.call(syncApi.listStockChanges, { branchId: mainBranchId });
  const stockedIds = stock.items
    .filter(({ lots }) => lots.some((lot) => lot.expiry === null && lot.available >= 10 * ONE_UNIT))
    .map(({ variantId }) => variantId);
  return catalog.items.filter(
    ({ variantId, isArchived }) => !isArchived && stockedIds.includes(variantId),
  );
}

/** Resolves once the authority has answered. */
async function sellWithInvoice(
  { salesperson, mainBranchId: branchId }: DemoShop,
  customerId: string,
  basket: Basket,
) {
  const { saleId } = await salesperson.call(posApi.confirmSale, {
    ...buildSale(await getOpenTill(salesperson, branchId), basket, 'transfer'),
    customerId,
  });

  async function getSettledInvoiceId(): Promise<string> {
    const { invoice } = await salesperson.call(salesApi.getSale, { saleId });
    if (!invoice || invoice.status === 'pending')
      throw new Error(`The invoice of sale ${saleId} is still pending`);
    return invoice.id;
  }
  return { saleId, invoiceId: await retry(getSettledInvoiceId, { retries: 1200, delay: 50 }) };
}

async function seedNotes(shop: DemoShop, customerId: string, basket: Basket): Promise<void> {
  const { manager } = shop;
  const { saleId, invoiceId } = await sellWithInvoice(shop, customerId, basket);
  await manager.call(documentsApi.createSaleDeliveryNote, {
    saleId,
    note: 'Entregar por la mañana, en recepción.',
  });
  await manager.call(documentNotesApi.createCreditNote, {
    invoiceId,
    amount: 80_000,
    reason: 'Bonificación por demora',
  });
  await manager.call(documentNotesApi.createDebitNote, {
    invoiceId,
    amount: 250_000,
    vatRate: '21',
    reason: 'Flete',
  });
}

async function seedRejectedInvoice(shop: DemoShop, basket: Basket): Promise<void> {
  const { tax } = shop.server.standIns;
  const customer = await shop.admin.call(customersApi.createCustomer, {
    name: 'Martín Acosta',
    cuit: '20-31456782-0',
    vatCondition: 'Monotributo',
  });
  tax.enforcesLetter = true;
  await sellWithInvoice(shop, customer.id, basket);
  tax.enforcesLetter = false;
}

export async function seedDocuments(shop: DemoShop): Promise<void> {
  const basket = await listStockedItems(shop);
  const { id: customerId } = await shop.admin.call(customersApi.createCustomer, {
    name: 'Hotel Costanera S.A.',
    cuit: '30-70987654-2',
    vatCondition: 'RI',
    address: 'Av. Belgrano 520, Rosario',
  });
  await seedNotes(shop, customerId, basket.slice(0, 4));
  await seedRejectedInvoice(shop, basket.slice(0, 2));
  await shop.salesperson.call(quotesApi.createQuote, {
    branchId: shop.mainBranchId,
    customerId,
    discountRate: 500,
    validUntil: shiftDate(getBusinessDate(), 15),
    note: 'Entrega sin cargo dentro de Rosario.',
    lines: basket.slice(0, 5).map(({ variantId }) => ({ variantId, quantity: 6 * ONE_UNIT })),
  });
}
