/** The documents of a sale, and the buttons that issue those it lacks. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsApi } from '@persiana/contracts/documents';
import type { DocumentSummary } from '@persiana/contracts/documentSchemas';
import type { SaleDetail } from '@persiana/contracts/sales';
import { sumCreditNotes } from '@persiana/domain/documents/noteLines';
import { AppText, Columns, PillButton, RowPanel, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { RetryNowButton } from './AuthorizationActions';
import { DocumentRow, openDocument } from './describeDocument';
import { DocumentPanel } from './DocumentPanel';
import { DeliveryNoteSheet, InvoiceSaleSheet } from './SaleDocumentSheets';

function isInForce(invoice: DocumentSummary | null, documents: DocumentSummary[]): boolean {
  return (
    invoice !== null &&
    invoice.status !== 'voided' &&
    sumCreditNotes(invoice.id, documents) < invoice.total
  );
}

export function SaleDocumentsPanel({ sale }: { sale: SaleDetail }) {
  const { t } = useTranslation('documents');
  const [sheet, setSheet] = useState<'invoice' | 'deliveryNote' | null>(null);
  const { invoice } = sale;
  const documents =
    useApiQuery(documentsApi.listSaleDocuments, { saleId: sale.id }).data?.items ?? [];
  const otherDocuments = documents.filter(({ id }) => id !== invoice?.id);
  const isActive = !sale.isHeld && sale.total > sale.refundedTotal;
  const hasDeliveryNote = documents.some(({ kind }) => kind === 'deliveryNote');

  return (
    <Section title={t('title')}>
      {invoice ? (
        <DocumentPanel document={invoice}>
          {invoice.status === 'pending' && invoice.statusMessage !== null && (
            <RetryNowButton documentId={invoice.id} />
          )}
          <PillButton
            variant="text"
            label={t('sale.open')}
            onPress={() => openDocument(invoice.id)}
          />
        </DocumentPanel>
      ) : (
        <AppText color="muted">{t('sale.none')}</AppText>
      )}
      {otherDocuments.length > 0 && (
        <RowPanel>
          {otherDocuments.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowPanel>
      )}
      {isActive && (
        <Columns minWidth={160} gap="sm">
          {!isInForce(invoice, documents) && (
            <PillButton
              variant="secondary"
              icon="document-text-outline"
              label={t('sale.invoice')}
              onPress={() => setSheet('invoice')}
            />
          )}
          {!hasDeliveryNote && (
            <PillButton
              variant="secondary"
              icon="cube-outline"
              label={t('sale.deliveryNote')}
              onPress={() => setSheet('deliveryNote')}
            />
          )}
        </Columns>
      )}
      {sheet === 'invoice' && <InvoiceSaleSheet sale={sale} onClose={() => setSheet(null)} />}
      {sheet === 'deliveryNote' && <DeliveryNoteSheet sale={sale} onClose={() => setSheet(null)} />}
    </Section>
  );
}
