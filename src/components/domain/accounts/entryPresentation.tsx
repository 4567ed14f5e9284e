/** How an account entry reads in the ledger and in the statement. */
import { compact } from 'es-toolkit';
import { ACCOUNT_ENTRY_LABELS } from '@persiana/domain/accounts/entries';
import type { StatementEntry } from '@persiana/domain/accounts/renderStatement';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { AppText, type Column, type RowContent } from '@/components/ui';
import { i18n } from '@/i18n';

type Entry = StatementEntry & { unpaidAmount?: number };

const t = i18n.getFixedT(null, 'customers');

const formatEntryDate = ({ occurredAt }: Entry) => formatDate(getBusinessDate(occurredAt));

function listDetails({ document, note, dueDate, unpaidAmount }: Entry): string[] {
  const details = compact([document && formatDocumentName(document), note]);
  if (!dueDate || !unpaidAmount) return details;
  const key = dueDate < getBusinessDate() ? 'ledger.overdueSince' : 'ledger.dueOn';
  return [...details, t(key, { date: formatDate(dueDate) })];
}

export const ENTRY_COLUMNS: Column<Entry>[] = [
  { title: t('ledger.entry'), flex: 1.1, render: ({ reason }) => ACCOUNT_ENTRY_LABELS[reason] },
  { title: t('ledger.date'), render: formatEntryDate },
  {
    title: t('ledger.details'),
    flex: 1.8,
    render: (entry) => <AppText variant="caption">{listDetails(entry).join('\n')}</AppText>,
  },
  {
    title: t('ledger.amount'),
    flex: 1.3,
    isNumeric: true,
    render: ({ amount }) => formatMoney(amount),
  },
  {
    title: t('ledger.balance'),
    flex: 1.3,
    isNumeric: true,
    render: ({ balance }) => formatMoney(balance),
  },
];

export function describeEntry(entry: Entry): RowContent {
  return {
    title: ACCOUNT_ENTRY_LABELS[entry.reason],
    subtitle: [formatEntryDate(entry), ...listDetails(entry)].join('\n'),
    value: formatMoney(entry.amount),
    status: (
      <AppText variant="caption">
        {t('ledger.runningBalance', { amount: formatMoney(entry.balance) })}
      </AppText>
    ),
  };
}
