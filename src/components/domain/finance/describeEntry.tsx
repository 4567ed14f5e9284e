import { compact } from 'es-toolkit';
import type { FinanceEntry } from '@persiana/contracts/finance';
import { ENTRY_CATEGORY_LABELS, getSignedAmount } from '@persiana/domain/finance/entries';
import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { StatusTag, type RowContent } from '@/components/ui';
import { i18n } from '@/i18n';

export function formatEntryDate({ occurredAt }: FinanceEntry): string {
  return formatDate(getBusinessDate(occurredAt));
}

export function formatEntryMethod({ method, registerId }: FinanceEntry): string {
  return registerId ? i18n.t('finance:entries.registerCash') : PAYMENT_LABELS[method];
}

export function renderVoidedTag({ isVoided }: FinanceEntry) {
  if (!isVoided) return null;
  return <StatusTag tone="neutral" icon="ban-outline" label={i18n.t('finance:entries.voided')} />;
}

export function describeEntry(entry: FinanceEntry): RowContent {
  return {
    title: ENTRY_CATEGORY_LABELS[entry.category],
    subtitle: compact([entry.note, `${formatEntryDate(entry)} · ${entry.branchName}`]).join('\n'),
    value: formatMoney(getSignedAmount(entry)),
    status: renderVoidedTag(entry),
  };
}
