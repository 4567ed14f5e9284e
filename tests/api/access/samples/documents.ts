import { getBusinessDate } from '@persiana/domain/time';
import { createCustomer } from '../../../support/customers';
import {
  createAuthorizedInvoice,
  createRejectedInvoice,
  sellProduct,
} from '../../../support/documents';
import { defineBranchSample, defineBusinessSample } from '../sample';

function defineDocumentSample(input = {}) {
  return defineBranchSample(async ({ shop }) => ({
    documentId: (await createAuthorizedInvoice(shop)).id,
    ...input,
  }));
}

function defineNoteSample(input = {}) {
  return defineBranchSample(async ({ shop }) => ({
    invoiceId: (await createAuthorizedInvoice(shop)).id,
    amount: 100,
    reason: 'Diferencia de precio',
    ...input,
  }));
}

const saleSample = defineBranchSample(async ({ shop }) => ({ saleId: await sellProduct(shop) }));
const monthSample = defineBusinessSample(() => ({ month: getBusinessDate().slice(0, 7) }));

export const listDocuments = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  search: '1',
}));
export const listSaleDocuments = saleSample;
export const getDocument = defineDocumentSample();
export const getDocumentPrintout = defineDocumentSample({ format: 'a4' });
export const getDocumentPdf = defineDocumentSample();
export const emailDocument = defineDocumentSample({ email: 'cliente@example.test' });
export const createCreditNote = defineNoteSample();
export const createDebitNote = defineNoteSample({ vatRate: '21' });
export const createSaleDeliveryNote = saleSample;
export const getVatBookTotals = monthSample;
export const listVatBookEntries = monthSample;
export const exportVatBook = monthSample;

export const retryDocument = defineBranchSample(async ({ shop }) => ({
  documentId: (await createRejectedInvoice(shop)).id,
  customerId: (await createCustomer(shop)).id,
}));

export const discardDocument = defineBranchSample(async ({ shop }) => ({
  documentId: (await createRejectedInvoice(shop)).id,
}));

export const invoiceSale = defineBranchSample(async ({ shop }) => ({
  saleId: await sellProduct(shop, { issuesInvoice: false }),
  customerId: (await createCustomer(shop)).id,
}));
