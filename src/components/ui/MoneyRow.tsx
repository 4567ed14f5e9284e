/** A `DetailRow` whose value is an amount of money. */
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { DetailRow } from './DetailRow';

interface MoneyRowProps {
  label: string;
  amount: Centavos;
  variant?: 'amount' | 'figure';
}

export function MoneyRow({ label, amount, variant = 'amount' }: MoneyRowProps) {
  return <DetailRow label={label} variant={variant} value={formatMoney(amount)} />;
}
