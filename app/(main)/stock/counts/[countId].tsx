import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { CountFooter } from '@/components/domain/stockCounts/CountFooter';
import { CountProgress } from '@/components/domain/stockCounts/CountProgress';
import { CountScanner } from '@/components/domain/stockCounts/CountScanner';
import { CountStatusTag } from '@/components/domain/stockCounts/CountStatusTag';
import { ActionMenu, Page, QueryView } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { useCountReview } from '@/hooks/stockCounts/useCountReview';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function StockCountScreen() {
  const { t } = useTranslation('stockCounts');
  const { countId } = useLocalSearchParams<{ countId: string }>();
  // Persisted, so that scanning can go on after a restart with no connection.
  const query = useApiQuery(stockCountsApi.getStockCount, { countId }, { isPersisted: true });
  const managedBranchIds = useManagedBranchIds();
  const { cancel } = useCountReview(countId);

  const { data } = query;
  const isUnfinished = data?.status === 'counting' || data?.status === 'submitted';
  const canCancel = isUnfinished && managedBranchIds.includes(data.branchId);
  return (
    <Page
      isNarrow
      title={t('detailTitle')}
      subtitle={data?.branchName}
      parent="/stock/counts"
      permission="stock.count"
      scrolls={false}
      hasSideFooter
      accessory={
        <>
          {data && <CountStatusTag status={data.status} />}
          {canCancel && (
            <ActionMenu
              actions={[
                { label: t('cancelled.label'), icon: 'trash-outline', onPress: cancel.run },
              ]}
            />
          )}
        </>
      }
      footer={data && <CountFooter count={data} />}
    >
      <QueryView query={query}>
        {(count) => {
          const progress = <CountProgress count={count} />;
          if (count.status !== 'counting') return progress;
          return <CountScanner countId={countId}>{progress}</CountScanner>;
        }}
      </QueryView>
    </Page>
  );
}
