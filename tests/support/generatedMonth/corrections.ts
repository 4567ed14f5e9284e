/** Operations whose amounts are not those of a plain sale or return. */
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { refundsApi } from '@persiana/contracts/refunds';
import { buildNote, issueAuthorizedDocument } from '../documentNotes';
import { buildReturn, buildSwap, cancelSale, returnGoods } from '../refunds';
import { waitForInvoice } from '../sales';
import { computeLine, CUSTOM_ITEM } from './journal';
import { pickCounter, sellLines } from './operations';

function sellUnits(shop, product, unitCount, options = {}) {
  const counter = pickCounter(shop);
  return sellLines(shop, counter, [computeLine(product, unitCount, counter.seller)], options);
}

/** A swap adds nothing to the journal. The goods of the previous one are returned first. */
async function simulateSwapAtOtherBranch(shop) {
  const previous = shop.swappedSales.pop();
  if (previous) {
    await returnGoods(shop, previous.saleId);
    shop.journal.addReturn(previous.origin, previous.branchId);
  }
  const origin = await sellUnits(shop, shop.shirt, shop.random.pickInteger(2, 4));
  const branchId = shop.branchIds.find((id) => id !== origin.branchId);
  const swap = await buildSwap(shop, origin.id, shop.shirt.medium, { branchId });
  const { saleId } = await shop.admin.call(refundsApi.swapVariants, swap);
  shop.swappedSales.push({ saleId, branchId, origin });
}

function simulateCustomSale(shop) {
  const { name, price: unitPrice, vatRate } = CUSTOM_ITEM;
  const lines = [{ variantId: null, name, quantity: 1000, unitPrice, vatRate }];
  return sellUnits(shop, CUSTOM_ITEM, 1, { lines });
}

/** A queued exchange for cheaper goods, with no manager's authorization. */
async function simulateRefusedExchange(shop) {
  const [dearProduct, cheapProduct] = shop.products;
  const original = await sellUnits(shop, dearProduct, 1, { method: 'cash' });
  const line = {
    ...computeLine(cheapProduct, 1, original.seller),
    total: 0,
    net: 0,
    commission: 0,
  };
  const sale = await sellLines(shop, original, [line], {
    method: 'cash',
    payments: [],
    isHandedOver: true,
    exchange: await buildReturn(shop, original.id, { credit: dearProduct.price }),
  });
  shop.journal.addPayout(sale, dearProduct.price - cheapProduct.price);
}

/** A discount and interest on a new sale. Cancelling the previous one ends its discount. */
async function simulateManualNotes(shop) {
  const { journal, random } = shop;
  const previous = shop.discountedSales.pop();
  if (previous) {
    await cancelSale(shop, previous.sale.id);
    journal.addCancellation(previous.sale);
    journal.addNote(previous.sale, 'creditNote', previous.discountNet);
  }
  const product = random.pickItem(shop.products.filter(({ isUnsold }) => !isUnsold));
  const sale = await sellUnits(shop, product, 1, { issuesInvoice: true });
  const invoice = await waitForInvoice(shop, sale.id);

  // Multiples of two pesos, so that VAT needs no rounding.
  const [discountNet, interestNet] = [
    200 * random.pickInteger(1, 99),
    200 * random.pickInteger(1, 99),
  ];
  const { vatRate } = product;
  for (const [endpoint, net] of [
    [documentNotesApi.createCreditNote, discountNet],
    [documentNotesApi.createDebitNote, interestNet],
  ]) {
    const amount = net + (net * Number(vatRate)) / 100;
    await issueAuthorizedDocument(shop, endpoint, buildNote(invoice, amount, { vatRate }));
  }
  journal.addNote(sale, 'creditNote', -discountNet);
  journal.addNote(sale, 'debitNote', interestNet);
  shop.discountedSales.push({ sale, discountNet });
}

export const CORRECTIONS = [
  simulateSwapAtOtherBranch,
  simulateCustomSale,
  simulateRefusedExchange,
  simulateManualNotes,
];
