import { createAuthorizedInvoice } from '../../../support/documents';
import { defineBranchSample } from '../sample';

function defineNoteSample(input = {}) {
  return defineBranchSample(async ({ shop }) => ({
    invoiceId: (await createAuthorizedInvoice(shop)).id,
    amount: 100,
    reason: 'Diferencia de precio',
    ...input,
  }));
}

export const createCreditNote = defineNoteSample();
export const createDebitNote = defineNoteSample({ vatRate: '21' });
