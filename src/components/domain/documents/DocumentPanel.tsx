import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentSummary } from '@persiana/contracts/documentSchemas';
import { formatDocumentNumber, formatDocumentTitle } from '@persiana/domain/documents/document';
import { formatDate } from '@persiana/domain/time';
import { AppText, DetailRow, Notice, Panel, Row, StatusTag } from '@/components/ui';
import { DocumentStatusTag, formatDocumentDate, STATUS_TONES } from './describeDocument';

interface DocumentPanelProps {
  document: DocumentSummary;
  /** Actions, shown under the figures. */
  children?: ReactNode;
}

export function DocumentPanel({ document, children }: DocumentPanelProps) {
  const { t } = useTranslation('documents');
  const { kind, letter, status, statusMessage, posNumber, number, cae, caeDueDate, validUntil } =
    document;
  const figures = [
    { label: t('number'), value: number === null ? null : formatDocumentNumber(posNumber, number) },
    { label: t('date'), value: formatDocumentDate(document) },
    { label: t('validUntil'), value: validUntil && formatDate(validUntil) },
    { label: t('cae'), value: cae },
    { label: t('caeDueDate'), value: caeDueDate && formatDate(caeDueDate) },
  ];
  return (
    <Panel>
      <Row wrap justify="space-between">
        <AppText variant="heading">{formatDocumentTitle(kind, letter)}</AppText>
        {status === 'pending' ? (
          <StatusTag tone={STATUS_TONES.pending} label={t('pendingAuthorization')} />
        ) : (
          <DocumentStatusTag document={document} />
        )}
      </Row>
      {statusMessage ? (
        <Notice tone={status === 'rejected' ? 'bad' : 'caution'} message={statusMessage} />
      ) : null}
      {figures
        .filter(({ value }) => value)
        .map((figure) => (
          <DetailRow key={figure.label} variant="number" {...figure} />
        ))}
      {children}
    </Panel>
  );
}
