import { financeApi } from '@persiana/contracts/finance';
import { getBusinessDate } from '@persiana/domain/time';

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
