import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsApi, type AccountEntry } from '@persiana/contracts/accounts';
import { MessageView, PagedTable } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { showToast } from '@/stores/useFeedbackStore';
import { CollectionReceiptSheet } from './CollectionReceiptSheet';
import { describeEntry, ENTRY_COLUMNS } from './entryPresentation';

export function AccountLedger({ customerId }: { customerId: string }) {
  const { t } = useTranslation('customers');
  const query = usePagedQuery(accountsApi.listAccountEntries, { customerId });
  const [collectionId, setCollectionId] = useState<string | null>(null);

  function openSource({ reason, referenceId, saleId }: AccountEntry): void {
    if (!referenceId) return showToast(t('ledger.noSource'));
    if (reason === 'collection' || reason === 'voidedCollection')
      return setCollectionId(referenceId);
    const isFromSale = reason === 'sale' || reason === 'refund';
    router.push(isFromSale ? `/sales/${saleId}` : `/documents/${referenceId}`);
  }

  return (
    <>
      <PagedTable<AccountEntry>
        query={query}
        columns={ENTRY_COLUMNS}
        describeItem={describeEntry}
        onPressItem={openSource}
        empty={
          <MessageView
            icon="wallet-outline"
            title={t('ledger.empty')}
            body={t('ledger.emptyBody')}
          />
        }
      />
      {collectionId ? (
        <CollectionReceiptSheet collectionId={collectionId} onClose={() => setCollectionId(null)} />
      ) : null}
    </>
  );
}
