/** What the report screens share. */
import { isNil, mapValues, omitBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { SaleFilters } from '@persiana/contracts/sales';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { Column } from '@/components/ui';

export const NO_VALUE = '—';

export function openSales(filters: Partial<Record<keyof SaleFilters, string>>): void {
  router.push({ pathname: '/sales', params: mapValues(omitBy(filters, isNil), String) });
}

export function formatOptionalMoney(amount: Centavos | null): string {
  return amount === null ? NO_VALUE : formatMoney(amount);
}

export function buildMoneyColumn<Item>(
  title: string,
  getAmount: (item: Item) => Centavos | null,
): Column<Item> {
  return { title, isNumeric: true, render: (item) => formatOptionalMoney(getAmount(item)) };
}
