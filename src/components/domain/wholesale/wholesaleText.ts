import type {
  AffiliatedSupplier,
  SupplierItem,
  SupplierOrderSummary,
} from '@persiana/contracts/wholesaleSchemas';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { i18n } from '@/i18n';
import { joinDetails } from '../stock/stockText';

const t = i18n.getFixedT(null, 'wholesale');

export function describeMinimumOrder({ minimumOrder }: { minimumOrder: Centavos }): string {
  return minimumOrder > 0
    ? t('suppliers.minimum', { amount: formatMoney(minimumOrder) })
    : t('suppliers.noMinimum');
}

export function describeTerms({ status, terms }: AffiliatedSupplier): string {
  if (!terms) return t(status === 'pending' ? 'suppliers.awaiting' : 'suppliers.askAgain');
  const { balance } = terms;
  return joinDetails([
    describeMinimumOrder(terms),
    balance > 0 && t('suppliers.debt', { amount: formatMoney(balance) }),
    balance < 0 && t('suppliers.credit', { amount: formatMoney(-balance) }),
  ]);
}

export function describeAvailability(
  { available, unit }: Pick<SupplierItem, 'available' | 'unit'>,
  requested: Quantity = 0,
): string {
  if (available === 0) return t('catalog.outOfStock');
  return t(requested > available ? 'catalog.shortage' : 'catalog.available', {
    quantity: formatQuantityWithUnit(available, unit),
  });
}

export function describeDestination({ recipientName }: SupplierOrderSummary): string {
  return recipientName ? t('orders.toCustomer', { name: recipientName }) : t('orders.toStock');
}

export function describePricedQuantity({
  quantity,
  unit,
  unitPrice,
}: Pick<SupplierItem, 'unit' | 'unitPrice'> & { quantity: Quantity }): string {
  return `${formatQuantityWithUnit(quantity, unit)} × ${formatMoney(unitPrice)}`;
}
