import { retry, sumBy } from 'es-toolkit';
import { customersApi } from '@persiana/contracts/customers';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { posApi } from '@persiana/contracts/pos';
import { quotesApi } from '@persiana/contracts/quotes';
import { registersApi } from '@persiana/contracts/registers';
import { salesApi } from '@persiana/contracts/sales';
import { syncApi } from '@persiana/contracts/sync';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';

type Line = Awaited<ReturnType<typeof listStockedLines>>[number];

async function listStockedLines({ admin, mainBranchId }: DemoShop) {
  const catalog = await admin.call(syncApi.listCatalogChanges);
  const stock = await admin.call(syncApi.listStockChanges, { branchId: mainBranchId });
  const stockedIds = stock.items
    .filter(({ lots }) => lots.some((lot) => lot.expiry === null && lot.available >= 10 * ONE_UNIT))
    .map(({ variantId }) => variantId);
  return catalog.items
    .filter(({ variantId, isArchived }) => !isArchived && stockedIds.includes(variantId))
    .map(({ variantId, price }) => ({ variantId, quantity: ONE_UNIT, unitPrice: price }));
}

/** Resolves once the authority has answered. */
async function sellWithInvoice(
  { salesperson, mainBranchId: branchId }: DemoShop,
  customerId: string,
  lines: Line[],
) {
  const { register } = await salesperson.call(registersApi.getCurrentRegister, { branchId });
  if (!register) throw new Error('The demo salesperson has no open register');
  const { saleId } = await salesperson.call(posApi.confirmSale, {
    branchId,
    registerId: register.id,
    soldAt: new Date().toISOString(),
    customerId,
    lines,
    payments: [{ method: 'transfer', amount: sumBy(lines, (line) => line.unitPrice) }],
  });

  async function getSettledInvoiceId(): Promise<string> {
    const { invoice } = await salesperson.call(salesApi.getSale, { saleId });
    if (!invoice || invoice.status === 'pending')
      throw new Error(`The invoice of sale ${saleId} is still pending`);
    return invoice.id;
  }
  return { saleId, invoiceId: await retry(getSettledInvoiceId, { retries: 1200, delay: 50 }) };
}

async function seedNotes(shop: DemoShop, customerId: string, lines: Line[]): Promise<void> {
  const { manager } = shop;
  const { saleId, invoiceId } = await sellWithInvoice(shop, customerId, lines);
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

async function seedRejectedInvoice(shop: DemoShop, lines: Line[]): Promise<void> {
  const { tax } = shop.server.standIns;
  const customer = await shop.admin.call(customersApi.createCustomer, {
    name: 'Martín Acosta',
    cuit: '20-31456782-0',
    vatCondition: 'Monotributo',
  });
  tax.enforcesLetter = true;
  await sellWithInvoice(shop, customer.id, lines);
  tax.enforcesLetter = false;
}

export async function seedDocuments(shop: DemoShop): Promise<void> {
  const lines = await listStockedLines(shop);
  const { id: customerId } = await shop.admin.call(customersApi.createCustomer, {
    name: 'Hotel Costanera S.A.',
    cuit: '30-70987654-2',
    vatCondition: 'RI',
    address: 'Av. Belgrano 520, Rosario',
  });
  await seedNotes(shop, customerId, lines.slice(0, 4));
  await seedRejectedInvoice(shop, lines.slice(0, 2));
  await shop.salesperson.call(quotesApi.createQuote, {
    branchId: shop.mainBranchId,
    customerId,
    discountRate: 500,
    validUntil: shiftDate(getBusinessDate(), 15),
    note: 'Entrega sin cargo dentro de Rosario.',
    lines: lines.slice(0, 5).map(({ variantId }) => ({ variantId, quantity: 6 * ONE_UNIT })),
  });
}
