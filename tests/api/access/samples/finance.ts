import { buildExpense, createExpense } from '../../../support/finance';
import { ensureRegister } from '../../../support/sales';
import { defineBranchSample } from '../sample';
import { defineReportSample } from './reports';

export const createEntry = defineBranchSample(async ({ shop, user }) =>
  buildExpense(shop, {
    kind: 'income',
    category: 'otherIncome',
    registerId: await ensureRegister(user, shop.branchId),
  }),
);

export const voidEntry = defineBranchSample(async ({ shop }) => ({
  entryId: await createExpense(shop),
}));

export const listEntries = defineReportSample();
export const exportEntries = listEntries;

export const getCashFlow = defineReportSample({ interval: 'day' });
export const exportCashFlow = getCashFlow;
