import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { customersApi } from '@persiana/contracts/customers';
import { productsApi } from '@persiana/contracts/products';
import { SALE_STATUS_FILTERS, type SaleFilters } from '@persiana/contracts/sales';
import { teamApi } from '@persiana/contracts/team';
import {
  SALE_GROUPING_LABELS,
  UNASSIGNED_KEY,
  UNASSIGNED_LABELS,
  type VariantOption,
} from '@persiana/domain/reports/groupings';
import { SALE_CHANNEL_LABELS, SALE_CHANNELS } from '@persiana/domain/sales/channels';
import { SETTLEMENT_METHOD_LABELS, SETTLEMENT_METHODS } from '@persiana/domain/sales/payments';
import type { Option } from '@/components/ui';
import { useApiQuery } from '../useApiQuery';
import { useWorkspace } from '../useWorkspace';

export const SELECTABLE_FILTERS = [
  'branchId',
  'status',
  'channel',
  'method',
  'sellerId',
  'categoryId',
  'hour',
] as const;
export const REMOVABLE_FILTERS = [
  ...SELECTABLE_FILTERS,
  'customerId',
  'productId',
  'registerId',
  'size',
  'color',
  'lineKind',
] as const;

export type SaleFilterOptions = Record<
  (typeof REMOVABLE_FILTERS)[number],
  Option<string | number>[]
>;

function toOptions(records: readonly { id: string; name: string }[] = []): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** A size or a colour comes from a report's row, so only that one is listed. */
function toVariantOptions(option: VariantOption, value: string | undefined): Option<string>[] {
  if (value === undefined) return [];
  if (value === UNASSIGNED_KEY) return [{ value, label: UNASSIGNED_LABELS[option] }];
  return [{ value, label: `${SALE_GROUPING_LABELS[option]} ${value}` }];
}

/** The choices of each filter. Customers and products are searched, so only the chosen one is listed. */
export function useSaleFilterOptions({
  customerId = '',
  productId = '',
  size,
  color,
}: SaleFilters): SaleFilterOptions {
  const { t } = useTranslation('sales');
  const { branches } = useWorkspace();
  const sellers = useApiQuery(teamApi.listColleagues, {}).data;
  const categories = useApiQuery(productsApi.listCategories, {}).data;
  const customer = useApiQuery(
    customersApi.getCustomer,
    { customerId },
    { enabled: customerId !== '' },
  ).data;
  const product = useApiQuery(
    productsApi.getProduct,
    { productId },
    { enabled: productId !== '' },
  ).data;
  return {
    branchId: toOptions(branches),
    status: SALE_STATUS_FILTERS.map((value) => ({ value, label: t(`status.${value}`) })),
    channel: SALE_CHANNELS.map((value) => ({ value, label: SALE_CHANNEL_LABELS[value] })),
    method: SETTLEMENT_METHODS.map((value) => ({ value, label: SETTLEMENT_METHOD_LABELS[value] })),
    sellerId: [
      ...toOptions(sellers?.items),
      { value: UNASSIGNED_KEY, label: UNASSIGNED_LABELS.seller },
    ],
    categoryId: [
      ...toOptions(categories?.items),
      { value: UNASSIGNED_KEY, label: UNASSIGNED_LABELS.category },
    ],
    hour: range(24).map((value) => ({
      value,
      label: t('filters.hourRange', { start: value, end: value + 1 }),
    })),
    customerId: toOptions(customer && [customer]),
    productId: toOptions(product && [product]),
    registerId: [],
    size: toVariantOptions('size', size),
    color: toVariantOptions('color', color),
    lineKind: [],
  };
}
