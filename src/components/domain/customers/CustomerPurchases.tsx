import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  customersApi,
  type CustomerProfile,
  type CustomerPurchase,
} from '@persiana/contracts/customers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { Columns, FigureTile, MessageView, PagedTable, StatusTag } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { OtherBranchPurchases } from './OtherBranchPurchases';

const formatSaleDate = ({ soldAt }: CustomerPurchase) => formatDate(getBusinessDate(soldAt));
const formatOrigin = ({ channel, branchName }: CustomerPurchase) =>
  `${SALE_CHANNEL_LABELS[channel]} · ${branchName}`;

export function CustomerPurchases({ customer }: { customer: CustomerProfile }) {
  const { t } = useTranslation('customers');
  const query = usePagedQuery(customersApi.listCustomerPurchases, { customerId: customer.id });

  function renderStatus({ isCancelled, refundedTotal }: CustomerPurchase) {
    if (isCancelled) return <StatusTag tone="bad" label={t('purchases.cancelled')} />;
    return refundedTotal > 0 ? (
      <StatusTag tone="caution" icon="arrow-undo" label={t('purchases.returned')} />
    ) : null;
  }

  return (
    <>
      <Columns minWidth={140}>
        <FigureTile label={t('purchases.count')} value={String(customer.purchaseCount)} />
        <FigureTile label={t('purchases.spent')} value={formatMoney(customer.amountSpent)} />
      </Columns>
      {customer.hasOtherBranches && <OtherBranchPurchases customer={customer} />}
      <PagedTable
        query={query}
        empty={
          <MessageView
            icon="bag-outline"
            title={t(customer.hasOtherBranches ? 'purchases.emptyHere' : 'purchases.empty')}
            body={t('purchases.emptyBody')}
          />
        }
        onPressItem={({ id }) => router.push(`/sales/${id}`)}
        columns={[
          { title: t('purchases.date'), render: formatSaleDate },
          {
            title: t('purchases.products'),
            flex: 2.2,
            render: ({ lineNames }) => lineNames.join(', '),
          },
          {
            title: t('purchases.channel'),
            flex: 1.5,
            noWrap: true,
            render: (purchase) => renderStatus(purchase) ?? formatOrigin(purchase),
          },
          {
            title: t('purchases.total'),
            flex: 1.2,
            isNumeric: true,
            render: ({ total }) => formatMoney(total),
          },
        ]}
        describeItem={(purchase) => ({
          title: purchase.lineNames.join(', '),
          subtitle: `${formatSaleDate(purchase)} · ${formatOrigin(purchase)}`,
          value: formatMoney(purchase.total),
          status: renderStatus(purchase),
        })}
      />
    </>
  );
}
