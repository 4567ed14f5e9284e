import { compact } from 'es-toolkit';
import {
  formatTaxIdentity,
  type CustomerIdentifiers,
} from '@persiana/domain/customers/identifiers';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { StatusTag, type RowContent } from '@/components/ui';
import { i18n } from '@/i18n';

/** A customer as a list row: who they are, and their balance unless it is zero. */
export function describeCustomer(
  customer: CustomerIdentifiers & { balance: Centavos },
): RowContent {
  const { name, phone, email, balance } = customer;
  const [subtitle] = compact([formatTaxIdentity(customer), phone, email]);
  if (balance === 0) return { title: name, subtitle };
  return {
    title: name,
    subtitle,
    value: formatMoney(Math.abs(balance)),
    status:
      balance > 0 ? (
        <StatusTag tone="caution" icon="wallet" label={i18n.t('customers:balance.owes')} />
      ) : (
        <StatusTag tone="good" label={i18n.t('customers:balance.inFavor')} />
      ),
  };
}
