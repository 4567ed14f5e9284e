import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { STATUS_FILTERS } from '@persiana/contracts/documents';
import { DOCUMENT_KINDS } from '@persiana/domain/documents/document';
import { ActiveFiltersNotice } from '@/components/domain/documents/ActiveFiltersNotice';
import { openDocument } from '@/components/domain/documents/describeDocument';
import {
  DocumentFilterSheet,
  type DocumentFilters,
} from '@/components/domain/documents/DocumentFilterSheet';
import { DocumentList } from '@/components/domain/documents/DocumentList';
import { DocumentView } from '@/components/domain/documents/DocumentView';
import { ChoiceChips, IconAction, Page, Row, SearchBox, SplitView, Stack } from '@/components/ui';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { usePermission } from '@/hooks/useWorkspace';

export default function DocumentsScreen() {
  const { t } = useTranslation(['documents', 'common']);
  const isWide = useIsWide();
  const canQuote = usePermission('quotes.manage');
  const canViewReports = usePermission('reports.view');
  const params = useLocalSearchParams<{ kind?: string; status?: string; customerId?: string }>();
  const [kind, setKind] = useState(DOCUMENT_KINDS.find((value) => value === params.kind));
  const [filters, setFilters] = useState<DocumentFilters>({
    status: STATUS_FILTERS.find((value) => value === params.status),
    customerId: params.customerId,
  });
  const [isFiltering, setIsFiltering] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const { period, ...otherFilters } = filters;

  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="documents.view"
      scrolls={false}
      actions={[
        canQuote && {
          label: t('newQuote'),
          icon: 'add',
          onPress: () => router.push('/quotes/new'),
        },
        canViewReports && {
          label: t('vatBook.title'),
          icon: 'book-outline',
          onPress: () => router.push('/documents/vat-book'),
        },
      ]}
    >
      <Row>
        <Stack fill>
          <SearchBox label={t('search')} value={searchText} onChangeText={setSearchText} />
        </Stack>
        <IconAction
          icon="options-outline"
          label={t('common:filters.title')}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
      <ChoiceChips
        scrolls
        label={t('filters.kind')}
        value={kind}
        onChange={setKind}
        options={[
          { value: undefined, label: t('filters.all') },
          ...DOCUMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
        ]}
      />
      <ActiveFiltersNotice filters={filters} onClear={() => setFilters({})} />
      <SplitView
        detail={selectedId && <DocumentView documentId={selectedId} />}
        detailTitle={t('document')}
        onCloseDetail={() => setSelectedId(null)}
      >
        <DocumentList
          filters={{ ...otherFilters, ...period, kind, search }}
          selectedId={selectedId}
          onPressDocument={isWide ? setSelectedId : openDocument}
        />
      </SplitView>
      {isFiltering && (
        <DocumentFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Page>
  );
}
