import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { documentsApi } from '@persiana/contracts/documents';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { ListRow, QueryView, RowPanel, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import { QuoteActions } from '../quotes/QuoteActions';
import { UnsoldLinesSection } from '../quotes/UnsoldLinesSection';
import { AuthorizationActions } from './AuthorizationActions';
import { BuyerRow } from './BuyerRow';
import { DocumentRow } from './describeDocument';
import { DocumentLines } from './DocumentLines';
import { DocumentPanel } from './DocumentPanel';
import { NoteActions } from './NoteActions';
import { PrintoutActions } from './PrintoutActions';

const SOURCE_LINKS = {
  sale: { path: '/sales', icon: 'receipt-outline' },
  order: { path: '/orders', icon: 'file-tray-outline' },
  transfer: { path: '/transfers', icon: 'swap-horizontal-outline' },
} as const;

function RelatedRecords({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const sourceKind = document.sourceKind ?? 'sale';
  const sourceId = document.sourceId ?? document.saleId;
  if (!sourceId) return null;
  const { path, icon } = SOURCE_LINKS[sourceKind];
  return (
    <Section title={t('related')}>
      <RowPanel>
        <ListRow
          icon={icon}
          title={t(`source.${sourceKind}`)}
          onPress={() => router.push(`${path}/${sourceId}`)}
        />
        {document.relatedDocuments.map((related) => (
          <DocumentRow key={related.id} document={related} />
        ))}
      </RowPanel>
    </Section>
  );
}

function DocumentSections({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const canIssueNotes = usePermission('documents.manage');
  const { id, kind, status, buyer, customerId, customerEmail } = document;
  return (
    <>
      <DocumentPanel document={document}>
        {kind === 'quote' ? (
          <QuoteActions quote={document} />
        ) : (
          <AuthorizationActions document={document} />
        )}
      </DocumentPanel>
      {status !== 'voided' && status !== 'rejected' && (
        <PrintoutActions documentId={id} email={customerEmail} />
      )}
      <Section title={t(kind === 'deliveryNote' ? 'recipient' : 'customer')}>
        <BuyerRow
          buyer={buyer}
          onPress={customerId ? () => router.push(`/customers/${customerId}`) : undefined}
        />
      </Section>
      {document.soldPart === 'some' && <UnsoldLinesSection quoteId={id} />}
      <DocumentLines document={document} />
      <RelatedRecords document={document} />
      {canIssueNotes && kind === 'invoice' && status === 'authorized' && (
        <NoteActions invoice={document} />
      )}
    </>
  );
}

export function DocumentView({ documentId }: { documentId: string }) {
  const query = useApiQuery(documentsApi.getDocument, { documentId });
  return (
    <QueryView query={query}>
      {(document) => <DocumentSections key={document.id} document={document} />}
    </QueryView>
  );
}
