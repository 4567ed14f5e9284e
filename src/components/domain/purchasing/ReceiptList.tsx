import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, formatDateTime, getBusinessDate } from '@persiana/domain/time';
import { DataList, MessageView, PillButton, SplitView, type MenuAction } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { joinDetails } from '../stock/stockText';
import { ReceiptView } from './ReceiptView';

export function ReceiptList({ addAction }: { addAction: MenuAction }) {
  const { t } = useTranslation(['purchasing', 'stock', 'common']);
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePagedQuery(purchasingApi.listGoodsReceipts, {});
  return (
    <SplitView
      detail={selectedId ? <ReceiptView key={selectedId} receiptId={selectedId} /> : null}
      detailTitle={t('receipt.title')}
      onCloseDetail={() => setSelectedId(undefined)}
    >
      <DataList
        query={query}
        selectedId={selectedId}
        onPressItem={({ id }) => (isWide ? setSelectedId(id) : router.push(`/purchasing/${id}`))}
        empty={
          <MessageView
            icon="bag-add-outline"
            title={t('receipt.empty.title')}
            body={t('receipt.empty.body')}
          >
            <PillButton {...addAction} />
          </MessageView>
        }
        columns={[
          {
            title: t('supplier'),
            flex: 1.4,
            render: (receipt) => receipt.supplierName ?? t('noSupplier'),
          },
          { title: t('receipt.date'), render: (receipt) => formatDateTime(receipt.receivedAt) },
          { title: t('common:branch'), render: (receipt) => receipt.branchName },
          { title: t('receipt.reference'), render: (receipt) => receipt.reference },
          {
            title: t('receipt.total'),
            isNumeric: true,
            render: (receipt) => formatMoney(receipt.total),
          },
        ]}
        describeItem={(receipt) => ({
          title: receipt.supplierName ?? t('noSupplier'),
          subtitle: joinDetails([
            formatDate(getBusinessDate(receipt.receivedAt)),
            receipt.branchName,
            t('stock:productCount', { count: receipt.productCount }),
          ]),
          value: formatMoney(receipt.total),
        })}
      />
    </SplitView>
  );
}
