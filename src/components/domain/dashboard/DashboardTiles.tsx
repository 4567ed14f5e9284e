import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { sumFields } from '@persiana/domain/reports/figures';
import { Columns, FigureTile } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { usePermission } from '@/hooks/useWorkspace';

export function DashboardTiles({
  dashboard: { branches, openRegisters },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation('dashboard');
  const isWide = useIsWide();
  const canViewReports = usePermission('reports.view');
  const canManageOrders = usePermission('orders.manage');
  const supervisesRegisters = usePermission('registers.approve');
  const { unreadOrderCount, lowStockCount } = sumFields(branches, [
    'unreadOrderCount',
    'lowStockCount',
  ]);
  const drawerCash = sumBy(openRegisters, (register) => register.expectedCash);
  return (
    <Columns minWidth={isWide ? 190 : 150}>
      {canViewReports && (
        <FigureTile
          icon="trending-up"
          label={t('profit')}
          value={formatMoney(sumBy(branches, (branch) => branch.profit ?? 0))}
          caption={t('profitBasis')}
          onPress={() => router.push('/reports?view=profitability&period=today')}
        />
      )}
      <FigureTile
        icon="cash-outline"
        label={t('openRegisters')}
        value={String(openRegisters.length)}
        caption={t('cashInDrawers', { amount: formatMoney(drawerCash) })}
        onPress={() =>
          router.push(
            supervisesRegisters && openRegisters.length > 0
              ? '/register/history?status=open'
              : '/register',
          )
        }
      />
      {canManageOrders && (
        <FigureTile
          icon="file-tray-outline"
          label={t('unreadOrders')}
          value={String(unreadOrderCount)}
          caption={t('ordersSource')}
          color={unreadOrderCount > 0 ? 'brand' : undefined}
          onPress={() => router.navigate('/orders')}
        />
      )}
      <FigureTile
        icon="cube-outline"
        label={t('lowStock')}
        value={String(lowStockCount)}
        caption={t('lowStockBasis')}
        color={lowStockCount > 0 ? 'caution' : undefined}
        onPress={() => router.push('/stock/alerts')}
      />
    </Columns>
  );
}
