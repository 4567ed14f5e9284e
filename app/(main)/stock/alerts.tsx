import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BranchFilter } from '@/components/domain/filters/BranchFilter';
import { NotificationOffer } from '@/components/domain/notifications/NotificationOffer';
import { ExpiryList, LowStockList } from '@/components/domain/stock/AlertLists';
import { StockSplitView } from '@/components/domain/stock/StockSplitView';
import { Page, TabStrip } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

const ALERT_KINDS = ['lowStock', 'expiry'] as const;

export default function StockAlertsScreen() {
  const { t } = useTranslation('stock');
  const { kind = 'lowStock', branchId } = useLocalSearchParams<{
    kind?: string;
    branchId?: string;
  }>();
  const canManage = usePermission('stock.manage');
  const AlertList = kind === 'expiry' ? ExpiryList : LowStockList;
  return (
    <Page
      title={t('alerts.title')}
      parent="/stock"
      permission="stock.view"
      scrolls={false}
      actions={[
        canManage && {
          label: t('alerts.restock'),
          icon: 'bag-add-outline',
          onPress: () => router.push('/purchasing'),
        },
      ]}
    >
      <StockSplitView>
        {(selection) => (
          <>
            <TabStrip
              label={t('alerts.kind')}
              options={ALERT_KINDS.map((value) => ({ value, label: t(`alerts.${value}`) }))}
              value={kind}
              onChange={(value) => router.setParams({ kind: value })}
            />
            <BranchFilter
              permission="stock.view"
              value={branchId}
              onChange={(value) => router.setParams({ branchId: value })}
            />
            <AlertList
              branchId={branchId}
              header={
                canManage ? <NotificationOffer message={t('notifications.offer')} /> : undefined
              }
              {...selection}
            />
          </>
        )}
      </StockSplitView>
    </Page>
  );
}
