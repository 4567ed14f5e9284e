import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { purchasingApi, type SupplierRecord } from '@persiana/contracts/purchasing';
import { formatCuit } from '@persiana/domain/tax/cuit';
import {
  DataList,
  MessageView,
  NoResultsView,
  PillButton,
  SearchBox,
  StatusTag,
  type MenuAction,
} from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { joinDetails } from '../stock/stockText';
import { SupplierSheet } from './SupplierSheet';

export function SupplierList({ addAction }: { addAction: MenuAction }) {
  const { t } = useTranslation(['purchasing', 'stock', 'common']);
  const [searchText, setSearchText] = useState('');
  const [editedSupplier, setEditedSupplier] = useState<SupplierRecord>();
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(purchasingApi.listSuppliers, { search });
  const archivedTag = <StatusTag tone="neutral" icon="archive" label={t('suppliers.archived')} />;
  return (
    <>
      <SearchBox label={t('suppliers.search')} value={searchText} onChangeText={setSearchText} />
      <DataList
        query={query}
        onPressItem={(supplier) => setEditedSupplier(supplier)}
        empty={
          search ? (
            <NoResultsView />
          ) : (
            <MessageView
              icon="people-outline"
              title={t('suppliers.empty.title')}
              body={t('suppliers.empty.body')}
            >
              <PillButton {...addAction} />
            </MessageView>
          )
        }
        columns={[
          { title: t('suppliers.name'), flex: 1.4, render: (supplier) => supplier.name },
          {
            title: t('suppliers.cuit'),
            noWrap: true,
            render: ({ cuit }) => cuit && formatCuit(cuit),
          },
          { title: t('suppliers.phone'), render: (supplier) => supplier.phone },
          {
            title: t('suppliers.email'),
            flex: 1.4,
            noWrap: true,
            render: (supplier) => supplier.email,
          },
          {
            title: t('stock:note'),
            flex: 1.4,
            render: ({ isArchived, note }) => (isArchived ? archivedTag : note),
          },
        ]}
        describeItem={({ name, phone, email, isArchived }) => ({
          title: name,
          subtitle: joinDetails([phone, email]),
          status: isArchived && archivedTag,
        })}
      />
      {editedSupplier && (
        <SupplierSheet supplier={editedSupplier} onClose={() => setEditedSupplier(undefined)} />
      )}
    </>
  );
}
