import { useTranslation } from 'react-i18next';
import type { DocumentSummary } from '@persiana/contracts/documents';
import {
  formatDocumentNumber,
  formatDocumentTitle,
  type DocumentStatus,
} from '@persiana/domain/documents/document';
import { formatDate } from '@persiana/domain/time';
import { AppText, DetailRow, Notice, Panel, Row, StatusTag } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  pending: 'caution',
  authorized: 'good',
  rejected: 'bad',
  voided: 'neutral',
  na: 'info',
};

export function DocumentPanel({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation('documents');
  const { kind, letter, status, statusMessage, posNumber, number, cae, caeDueDate } = document;
  return (
    <Panel>
      <Row wrap justify="space-between">
        <AppText variant="heading">{formatDocumentTitle(kind, letter)}</AppText>
        <StatusTag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      </Row>
      {statusMessage ? <Notice tone={STATUS_TONES[status]} message={statusMessage} /> : null}
      {number && cae && caeDueDate ? (
        <>
          <DetailRow
            label={t('number')}
            variant="number"
            value={formatDocumentNumber(posNumber, number)}
          />
          <DetailRow label={t('cae')} variant="number" value={cae} />
          <DetailRow label={t('caeDueDate')} variant="number" value={formatDate(caeDueDate)} />
        </>
      ) : null}
    </Panel>
  );
}
