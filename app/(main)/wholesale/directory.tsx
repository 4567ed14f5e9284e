import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { ListedSupplier } from '@persiana/contracts/wholesaleSchemas';
import { RequestSheet } from '@/components/domain/wholesale/suppliers/RequestSheet';
import { DataList, MessageView, Page, PillButton, SearchBox } from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';

export default function SupplierDirectoryScreen() {
  const { t } = useTranslation('wholesale');
  const [searchText, setSearchText] = useState('');
  const [request, setRequest] = useState<{ supplier?: ListedSupplier }>();
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(wholesaleApi.searchListedSuppliers, {
    search,
  });
  return (
    <Page
      isNarrow
      title={t('suppliers.find')}
      parent="/wholesale"
      permission="wholesale.manage"
      scrolls={false}
      footer={
        <PillButton
          variant="secondary"
          icon="key-outline"
          label={t('directory.useCode')}
          onPress={() => setRequest({})}
        />
      }
    >
      <SearchBox label={t('directory.search')} value={searchText} onChangeText={setSearchText} />
      <DataList
        query={query}
        onPressItem={(supplier) => setRequest({ supplier })}
        empty={
          <MessageView
            icon="search"
            title={t('directory.empty.title')}
            body={t('directory.empty.body')}
          />
        }
        columns={[
          { title: t('supplier'), render: (supplier) => supplier.name },
          { title: t('directory.about'), flex: 2, render: (supplier) => supplier.description },
        ]}
        describeItem={({ name, description }) => ({
          icon: 'business-outline',
          title: name,
          subtitle: description,
        })}
      />
      {request && (
        <RequestSheet
          {...request}
          onSent={() => router.dismissTo('/wholesale?tab=suppliers')}
          onClose={() => setRequest(undefined)}
        />
      )}
    </Page>
  );
}
