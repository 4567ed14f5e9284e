/** Builders for the fields of the audit log. A value's type is fixed by the field that holds it. */
import { formatMoney, type Centavos } from '../numbers/money';
import { formatQuantityValue } from '../numbers/quantity';
import { formatRate } from '../numbers/rate';
import { PAYMENT_LABELS, PAYMENT_METHOD_CODES, type PaymentMethod } from '../sales/payments';
import { formatDate } from '../time';

export interface AuditField {
  label: string;
  format(value: unknown): string;
}

export function defineField<Value>(
  label: string,
  format: (value: Value) => string = String,
): AuditField {
  return { label, format };
}

export const defineMoneyField = (label: string) => defineField(label, formatMoney);
export const defineQuantityField = (label: string) => defineField(label, formatQuantityValue);
export const defineRateField = (label: string) => defineField(label, formatRate);
export const defineDateField = (label: string) => defineField(label, formatDate);
export const defineFlagField = (label: string) =>
  defineField(label, (isOn) => (isOn ? 'Sí' : 'No'));

export function defineEnumField(label: string, labels: Record<string, string>): AuditField {
  return defineField(label, (value: string) => labels[value] ?? value);
}

export function defineListField<Item>(label: string, formatItem: (item: Item) => string = String) {
  return defineField(label, (items: Item[]) => items.map((item) => formatItem(item)).join(', '));
}

export function formatPayment({ method, amount }: { method: PaymentMethod; amount: Centavos }) {
  return `${PAYMENT_LABELS[method]} ${formatMoney(amount)}`;
}

export function formatMethodAmounts(amounts: Partial<Record<PaymentMethod, Centavos>>): string {
  return PAYMENT_METHOD_CODES.filter((method) => method === 'cash' || amounts[method])
    .map((method) => formatPayment({ method, amount: amounts[method] ?? 0 }))
    .join(', ');
}
