import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, DetailRow, ListRow, Notice, Panel, RowPanel, StatusTag } from '@/components/ui';
import { useSendableSales } from '@/hooks/pos/useSendableSales';
import { usePermission } from '@/hooks/useWorkspace';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { FailedSaleAdvice } from './FailedSaleAdvice';

export function SaleQueueOverview() {
  const { t } = useTranslation(['offline', 'common']);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const unreadableCount = useSaleQueueStore((state) => state.unreadableCount);
  const canReview = usePermission('sales.override');
  const { sales, otherCount } = useSendableSales();
  const connection = isOnline ? (
    <StatusTag tone="good" label={t('queue.online')} />
  ) : (
    <StatusTag tone="caution" icon="cloud-offline" label={t('common:offline.title')} />
  );

  return (
    <>
      {canReview && (
        <RowPanel>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('reviews.title')}
            subtitle={t('reviews.subtitle')}
            onPress={() => router.push('/offline/reviews')}
          />
        </RowPanel>
      )}
      {sales.length > 0 && (
        <Panel>
          <DetailRow label={t('queue.connection')} value={connection} />
          <DetailRow
            label={t('queue.total')}
            variant="figure"
            value={formatMoney(sumBy(sales, (sale) => sale.receipt.total))}
          />
          <AppText variant="caption">{t('queue.warning')}</AppText>
        </Panel>
      )}
      {sales.some(({ errorMessage }) => errorMessage !== undefined) && <FailedSaleAdvice />}
      {otherCount > 0 && (
        <Notice tone="caution" message={t('queue.others', { count: otherCount })} />
      )}
      {unreadableCount > 0 && (
        <Notice tone="bad" message={t('queue.unreadable', { count: unreadableCount })} />
      )}
    </>
  );
}
