/** Finds a customer, or adds one, without leaving the screen. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { customersApi, type CustomerSummary } from '@persiana/contracts/customers';
import { useTextInputProps } from '@/components/forms/useTextInputProps';
import {
  DataList,
  ListRow,
  MessageView,
  PillButton,
  RowPanel,
  SearchBox,
  Sheet,
} from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery, type ListQuery } from '@/hooks/useApiQuery';
import { useHasKeyboard } from '@/hooks/useHasKeyboard';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { showToast } from '@/stores/useFeedbackStore';
import { CustomerFormSheet } from './CustomerFormSheet';
import { describeCustomer } from './describeCustomer';

interface CustomerPickerSheetProps {
  onPick(customer: CustomerSummary): void;
  onClose(): void;
  title?: string;
  /** Leaves this customer out, and offers only existing ones. */
  otherThanId?: string;
  /** Adds a "Consumidor final" row above the customers. */
  onPickFinalConsumer?(): void;
  /** Searches the device's own copy while the server is unreachable. */
  searchOffline?(search: string): CustomerSummary[];
}

interface CustomerSearchProps extends Omit<CustomerPickerSheetProps, 'onClose'> {
  onCreate(name: string): void;
}

function CustomerSearch(props: CustomerSearchProps) {
  const { onPick, onCreate, onPickFinalConsumer, searchOffline, otherThanId } = props;
  const { t } = useTranslation(['customers', 'common']);
  const hasKeyboard = useHasKeyboard();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const offlineMatches = isOnline ? undefined : searchOffline?.(search);
  const serverQuery = usePagedQuery(
    customersApi.listCustomers,
    { search },
    { enabled: !offlineMatches },
  );
  const query: ListQuery<CustomerSummary> = offlineMatches
    ? {
        data: offlineMatches,
        error: null,
        staleSince: null,
        isFetching: false,
        refetch: serverQuery.refetch,
      }
    : { ...serverQuery, data: serverQuery.data?.filter(({ id }) => id !== otherThanId) };

  function pickFirstMatch(): void {
    const firstMatch = query.data?.[0];
    const isSettled = search !== '' && search === searchText && !query.isFetching;
    if (firstMatch && isSettled) onPick(firstMatch);
  }

  function startCreation(): void {
    if (isOnline) onCreate(/\d/.test(searchText) ? '' : searchText);
    else showToast(t('common:offline.needed'));
  }

  const searchProps = useTextInputProps({
    scanKind: 'code',
    text: searchText,
    onChangeText: setSearchText,
    onSubmit: pickFirstMatch,
  });
  return (
    <>
      <SearchBox autoFocus={hasKeyboard} label={t('search')} {...searchProps} />
      <DataList<CustomerSummary>
        query={query}
        header={
          onPickFinalConsumer && !search ? (
            <RowPanel>
              <ListRow
                icon="person-outline"
                title={t('picker.finalConsumer')}
                subtitle={t('picker.finalConsumerHint')}
                onPress={onPickFinalConsumer}
              />
            </RowPanel>
          ) : undefined
        }
        empty={
          <MessageView
            icon="search"
            title={t('picker.empty')}
            body={t(otherThanId ? 'picker.emptyExistingBody' : 'picker.emptyBody')}
          />
        }
        columns={[{ title: t('customer'), render: (customer) => customer.name }]}
        describeItem={describeCustomer}
        onPressItem={onPick}
      />
      {!otherThanId && (
        <PillButton
          variant="secondary"
          icon="person-add-outline"
          label={t('picker.create')}
          onPress={startCreation}
        />
      )}
    </>
  );
}

export function CustomerPickerSheet({ title, onClose, ...search }: CustomerPickerSheetProps) {
  const { t } = useTranslation('customers');
  const [newCustomerName, setNewCustomerName] = useState<string | null>(null);
  if (newCustomerName !== null) {
    return (
      <CustomerFormSheet
        initialName={newCustomerName}
        onSaved={search.onPick}
        onClose={() => setNewCustomerName(null)}
      />
    );
  }
  return (
    <Sheet title={title ?? t('picker.title')} scrolls={false} onClose={onClose}>
      <CustomerSearch {...search} onCreate={setNewCustomerName} />
    </Sheet>
  );
}
