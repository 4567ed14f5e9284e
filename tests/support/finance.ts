import { financeApi } from '@persiana/contracts/finance';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';

/** Cash paid today, from no register. */
export function buildExpense(shop, overrides = {}) {
  return {
    branchId: shop.branchId,
    kind: 'expense',
    category: 'freight',
    method: 'cash',
    amount: 30_000,
    date: getBusinessDate(),
    ...overrides,
  };
}

/** Resolves with the id of the entry. */
export async function createExpense(shop, overrides = {}) {
  return (await shop.admin.call(financeApi.createEntry, buildExpense(shop, overrides))).id;
}

/** A period that holds all that a test does, even if it runs across midnight. */
export function getSurroundingDays() {
  return { from: shiftDate(getBusinessDate(), -1), to: shiftDate(getBusinessDate(), 1) };
}
