import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { documentsApi } from '@persiana/contracts/documents';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { DataList, MessageView, NoResultsView, PillButton } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import {
  describeDocument,
  DocumentStatusTag,
  formatDocumentDate,
  formatDocumentTotal,
} from './describeDocument';

interface DocumentListProps {
  filters: InputOf<typeof documentsApi.listDocuments>;
  selectedId: string | null;
  onPressDocument(documentId: string): void;
}

function EmptyView({ filters }: Pick<DocumentListProps, 'filters'>) {
  const { t } = useTranslation('documents');
  const { kind, status, ...otherFilters } = filters;
  const isNarrowed = Object.values(otherFilters).some(Boolean);
  const quoteButton = usePermission('quotes.manage') && (
    <PillButton
      variant="secondary"
      label={t('newQuote')}
      onPress={() => router.push('/quotes/new')}
    />
  );

  if (status === 'attention' && !kind && !isNarrowed) {
    return (
      <MessageView
        tone="good"
        icon="checkmark-done-outline"
        title={t('empty.attentionTitle')}
        body={t('empty.attentionBody')}
      />
    );
  }
  if (kind === 'quote' && !status && !isNarrowed) {
    return (
      <MessageView
        icon="document-text-outline"
        title={t('empty.quotesTitle')}
        body={t('empty.quotesBody')}
      >
        {quoteButton}
      </MessageView>
    );
  }
  if (kind || status || isNarrowed) {
    return <NoResultsView />;
  }
  return (
    <MessageView icon="document-text-outline" title={t('empty.title')} body={t('empty.body')}>
      <PillButton label={t('empty.sell')} onPress={() => router.dismissTo('/sell')} />
      {quoteButton}
    </MessageView>
  );
}

export function DocumentList({ filters, selectedId, onPressDocument }: DocumentListProps) {
  const { t } = useTranslation('documents');
  const query = usePagedQuery(documentsApi.listDocuments, filters);
  return (
    <DataList
      query={query}
      empty={<EmptyView filters={filters} />}
      selectedId={selectedId}
      onPressItem={({ id }) => onPressDocument(id)}
      describeItem={describeDocument}
      columns={[
        { title: t('document'), flex: 3.3, render: (document) => formatDocumentName(document) },
        { title: t('date'), render: formatDocumentDate },
        { title: t('customer'), flex: 2, render: ({ buyer }) => buyer.name },
        {
          title: t('state'),
          flex: 1.2,
          noWrap: true,
          render: (document) => <DocumentStatusTag document={document} />,
        },
        { title: t('total'), flex: 1.3, isNumeric: true, render: formatDocumentTotal },
      ]}
    />
  );
}
