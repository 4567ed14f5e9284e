import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { customersApi, type CustomerSummary } from '@persiana/contracts/customers';
import { formatTaxIdentity } from '@persiana/domain/customers/identifiers';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  ChoiceChips,
  DataList,
  MessageView,
  NoResultsView,
  PillButton,
  SearchBox,
} from '@/components/ui';
import type { CustomerSelection } from '@/hooks/customers/useCustomerSelection';
import { SEARCH_DEBOUNCE_MS, useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import { DebtTiles } from '../accounts/DebtTiles';
import { describeCustomer } from './describeCustomer';

const MAX_TAG_CHIPS = 12;

// Tags are lower case, so no tag equals one of these.
const ALL = 'ALL';
const ARCHIVED = 'ARCHIVED';

interface CustomerListProps {
  selection: CustomerSelection;
  onAdd(): void;
}

export function CustomerList({ selection, onAdd }: CustomerListProps) {
  const { t } = useTranslation('customers');
  const canImport = usePermission('accounts.manage');
  const [filter, setFilter] = useState(ALL);
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const tags = useApiQuery(customersApi.listCustomerTags, {}).data?.tags ?? [];
  const query = usePagedQuery(customersApi.listCustomers, {
    search,
    tag: tags.find((tag) => tag === filter),
    isArchived: filter === ARCHIVED,
  });
  const isFiltered = search !== '' || filter !== ALL;
  return (
    <>
      <SearchBox label={t('search')} value={searchText} onChangeText={setSearchText} />
      <ChoiceChips
        scrolls
        label={t('filters.label')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: ALL, label: t('filters.all') },
          ...tags.slice(0, MAX_TAG_CHIPS).map((tag) => ({ value: tag, label: `#${tag}` })),
          { value: ARCHIVED, label: t('filters.archived') },
        ]}
      />
      <DataList<CustomerSummary>
        query={query}
        header={isFiltered || !query.data?.length ? undefined : <DebtTiles />}
        selectedId={selection.selectedId}
        onPressItem={selection.openCustomer}
        describeItem={describeCustomer}
        columns={[
          { title: t('customer'), flex: 2, render: ({ name }) => name },
          { title: t('columns.identity'), flex: 1.8, noWrap: true, render: formatTaxIdentity },
          { title: t('columns.contact'), flex: 1.5, render: ({ phone, email }) => phone ?? email },
          {
            title: t('columns.limit'),
            isNumeric: true,
            render: ({ creditLimit }) => creditLimit > 0 && formatMoney(creditLimit),
          },
          {
            title: t('columns.balance'),
            isNumeric: true,
            render: ({ balance }) => balance !== 0 && formatMoney(balance),
          },
        ]}
        empty={
          isFiltered ? (
            <NoResultsView />
          ) : (
            <MessageView icon="people-outline" title={t('empty.title')} body={t('empty.body')}>
              <PillButton icon="add" label={t('add')} onPress={onAdd} />
              {canImport && (
                <PillButton
                  variant="secondary"
                  label={t('import.title')}
                  onPress={() => router.push('/customers/import')}
                />
              )}
            </MessageView>
          )
        }
      />
    </>
  );
}
