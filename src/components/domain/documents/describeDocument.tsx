import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DocumentSummary } from '@persiana/contracts/documentSchemas';
import {
  DOCUMENT_STATUS_LABELS,
  formatDocumentNumber,
  formatDocumentTitle,
  type DocumentStatus,
} from '@persiana/domain/documents/document';
import { getQuoteStatus, type QuoteStatus } from '@persiana/domain/documents/quote';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { ListRow, StatusTag, type RowContent } from '@/components/ui';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<DocumentStatus | QuoteStatus, Tone> = {
  pending: 'caution',
  authorized: 'good',
  rejected: 'bad',
  voided: 'neutral',
  na: 'info',
  open: 'info',
  expired: 'neutral',
  partlySold: 'caution',
  converted: 'good',
};

export function DocumentStatusTag({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation('documents');
  if (document.kind !== 'quote') {
    return (
      <StatusTag
        tone={STATUS_TONES[document.status]}
        label={DOCUMENT_STATUS_LABELS[document.status]}
      />
    );
  }
  const status = getQuoteStatus(document);
  return <StatusTag tone={STATUS_TONES[status]} label={t(`quoteStatus.${status}`)} />;
}

export function formatDocumentDate({ issueDate, createdAt }: DocumentSummary): string {
  return formatDate(issueDate ?? getBusinessDate(createdAt));
}

export function formatDocumentTotal({ showsPrices, total }: DocumentSummary): string {
  return showsPrices ? formatMoney(total) : '';
}

export function describeDocument(document: DocumentSummary): RowContent {
  const { kind, letter, posNumber, number, buyer } = document;
  const date = formatDocumentDate(document);
  const reference = number === null ? date : `${formatDocumentNumber(posNumber, number)} · ${date}`;
  return {
    title: formatDocumentTitle(kind, letter),
    subtitle: `${reference}\n${buyer.name}`,
    value: formatDocumentTotal(document),
    status: <DocumentStatusTag document={document} />,
  };
}

export function openDocument(documentId: string): void {
  router.push(`/documents/${documentId}`);
}

export function DocumentRow({ document }: { document: DocumentSummary }) {
  return <ListRow {...describeDocument(document)} onPress={() => openDocument(document.id)} />;
}
