import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { CountFooter } from '@/components/domain/stockCounts/CountFooter';
import { CountLineList } from '@/components/domain/stockCounts/CountLineList';
import { CountScanner } from '@/components/domain/stockCounts/CountScanner';
import { CountStatusTag } from '@/components/domain/stockCounts/CountStatusTag';
import { QueuedScanNotices } from '@/components/domain/stockCounts/QueuedScanNotices';
import { ActionMenu, Page, QueryView } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { useCountReview } from '@/hooks/stockCounts/useCountReview';
import { useQueuedScans } from '@/hooks/stockCounts/useQueuedScans';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function StockCountScreen() {
  const { t } = useTranslation('stock');
  const { countId } = useLocalSearchParams<{ countId: string }>();
  // Persisted, so that scanning can go on after a restart with no connection.
  const query = useApiQuery(stockCountsApi.getStockCount, { countId }, { isPersisted: true });
  const hasUnsentScans = useQueuedScans(countId).some((scan) => scan.status === 'unsent');
  const managedBranchIds = useManagedBranchIds();
  const { cancel } = useCountReview(countId);

  const { data } = query;
  const isUnfinished = data?.status === 'counting' || data?.status === 'submitted';
  const canCancel = isUnfinished && managedBranchIds.includes(data.branchId);
  return (
    <Page
      isNarrow
      title={t('counts.detailTitle')}
      subtitle={data?.branchName}
      parent="/stock/counts"
      permission="stock.count"
      scrolls={false}
      accessory={
        <>
          {data && <CountStatusTag status={data.status} />}
          {canCancel && (
            <ActionMenu
              actions={[
                { label: t('counts.cancelled.label'), icon: 'trash-outline', onPress: cancel.run },
              ]}
            />
          )}
        </>
      }
      footer={data && <CountFooter count={data} hasUnsentScans={hasUnsentScans} />}
    >
      <QueryView query={query}>
        {(count) => (
          <>
            {count.status === 'counting' && <CountScanner count={count} />}
            <QueuedScanNotices countId={countId} />
            <CountLineList count={count} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
