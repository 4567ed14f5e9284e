/** Finds a purchase at another branch, for a return without its receipt. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  customersApi,
  RETURNABLE_PURCHASE_DAYS,
  type CustomerProfile,
  type CustomerPurchase,
} from '@persiana/contracts/customers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { AppText, ListRow, MessageView, RowPanel, Sheet } from '@/components/ui';
import { useOverride } from '@/hooks/overrides/useOverride';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { callApi } from '@/services/api/callApi';

function PurchaseSheet({ purchases, onClose }: { purchases: CustomerPurchase[]; onClose(): void }) {
  const { t } = useTranslation('customers');
  const days = RETURNABLE_PURCHASE_DAYS;
  return (
    <Sheet title={t('otherBranches.title')} onClose={onClose}>
      {purchases.length === 0 ? (
        <MessageView
          icon="bag-outline"
          title={t('otherBranches.empty')}
          body={t('otherBranches.emptyBody', { days })}
        />
      ) : (
        <>
          <AppText color="muted">{t('otherBranches.hint', { days })}</AppText>
          <RowPanel>
            {purchases.map(({ id, lineNames, soldAt, branchName, total }) => (
              <ListRow
                key={id}
                title={lineNames.join(', ')}
                subtitle={`${formatDate(getBusinessDate(soldAt))} · ${branchName}`}
                value={formatMoney(total)}
                onPress={() => router.push(`/sales/refund?saleId=${id}`)}
              />
            ))}
          </RowPanel>
        </>
      )}
    </Sheet>
  );
}

export function OtherBranchPurchases({ customer }: { customer: CustomerProfile }) {
  const { t } = useTranslation('customers');
  const branchId = useWorkspace().branch.id;
  const { requestOverride, overrideSheet } = useOverride();
  // Not a cached read, so that the list stays off the device's storage.
  const [purchases, setPurchases] = useState<CustomerPurchase[] | null>(null);
  const search = useAction(async () => {
    const detail = t('otherBranches.overrideDetail', { name: customer.name });
    const override = await requestOverride({ branchId, actions: ['purchaseLookup'], detail });
    if (!override) return;
    const lookup = { customerId: customer.id, branchId, ...override };
    setPurchases((await callApi(customersApi.findReturnablePurchases, lookup)).items);
  });

  return (
    <>
      <RowPanel>
        <ListRow
          icon="business-outline"
          title={t('otherBranches.search')}
          subtitle={t('otherBranches.purpose')}
          onPress={search.run}
        />
      </RowPanel>
      {overrideSheet}
      {purchases && <PurchaseSheet purchases={purchases} onClose={() => setPurchases(null)} />}
    </>
  );
}
