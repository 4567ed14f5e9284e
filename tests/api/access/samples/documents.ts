import { createCustomer } from '../../../support/customers';
import {
  createAuthorizedInvoice,
  createRejectedInvoice,
  sellProduct,
} from '../../../support/documents';
import { defineBranchSample } from '../sample';

function defineDocumentSample(input = {}) {
  return defineBranchSample(async ({ shop }) => ({
    documentId: (await createAuthorizedInvoice(shop)).id,
    ...input,
  }));
}

const saleSample = defineBranchSample(async ({ shop }) => ({ saleId: await sellProduct(shop) }));

export const listDocuments = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  search: '1',
}));
export const listSaleDocuments = saleSample;
export const getDocument = defineDocumentSample();
export const getDocumentPrintout = defineDocumentSample({ format: 'a4' });
export const getDocumentPdf = defineDocumentSample();
export const emailDocument = defineDocumentSample({ email: 'cliente@example.test' });
export const createSaleDeliveryNote = saleSample;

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
