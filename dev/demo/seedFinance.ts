import { range } from 'es-toolkit';
import { financeApi } from '@persiana/contracts/finance';
import type { EntryCategory } from '@persiana/domain/finance/entries';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';
import { HISTORY_DAY_COUNT } from './history/planShifts';
import { getOpenTill } from './tills';

type RecurringExpense = [
  category: EntryCategory,
  note: string,
  pesos: number,
  lastDaysAgo: number,
  intervalDays: number,
];

const MAIN_BRANCH_EXPENSES: RecurringExpense[] = [
  ['suppliers', 'Distribuidora Litoral', 485_000, 3, 7],
  ['rent', 'Local de San Martín', 380_000, 6, 30],
  ['wages', 'Carla Benítez', 690_000, 8, 30],
  ['utilities', 'Luz e internet', 74_300, 15, 30],
  ['taxes', 'IVA e Ingresos Brutos', 296_500, 20, 30],
];

const SECOND_BRANCH_EXPENSES: RecurringExpense[] = [
  ['suppliers', 'Bebidas del Paraná', 590_000, 1, 10],
  ['rent', 'Local de Jujuy', 290_000, 5, 30],
  ['wages', 'Nico Acuña', 610_000, 9, 30],
];

async function seedExpenses({ admin }: DemoShop, branchId: string, expenses: RecurringExpense[]) {
  const entries = expenses.flatMap(([category, note, pesos, lastDaysAgo, intervalDays]) =>
    range(lastDaysAgo, HISTORY_DAY_COUNT, intervalDays).map((daysAgo) => ({
      category,
      note,
      amount: pesos * 100,
      date: shiftDate(getBusinessDate(), -daysAgo),
    })),
  );
  await Promise.all(
    entries.map((entry) =>
      admin.call(financeApi.createEntry, {
        ...entry,
        branchId,
        kind: 'expense',
        method: 'transfer',
      }),
    ),
  );
}

export async function seedFinance(shop: DemoShop): Promise<void> {
  const { manager, salesperson, mainBranchId: branchId } = shop;
  await seedExpenses(shop, branchId, MAIN_BRANCH_EXPENSES);
  await seedExpenses(shop, shop.secondBranchId, SECOND_BRANCH_EXPENSES);

  await manager.call(financeApi.createEntry, {
    branchId,
    kind: 'income',
    category: 'reimbursement',
    method: 'cash',
    amount: 4_200_000,
    date: shiftDate(getBusinessDate(), -2),
    note: 'Envases devueltos',
  });
  await manager.call(financeApi.createEntry, {
    ...(await getOpenTill(salesperson, branchId)),
    kind: 'expense',
    category: 'maintenance',
    method: 'cash',
    amount: 650_000,
    date: getBusinessDate(),
    note: 'Bolsas y rollos de papel',
  });
}
