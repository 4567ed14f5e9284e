import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import { formatDateTime } from '@persiana/domain/time';
import {
  AppText,
  Columns,
  FigureTile,
  GradientPanel,
  ListRow,
  Notice,
  RowPanel,
  Section,
} from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

type BranchFigure = Exclude<keyof Dashboard['branches'][number], 'id' | 'name'>;

export function DashboardView({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  const { branches, openRegisters, hasProducts } = dashboard;
  const canViewReports = usePermission('reports.view');
  const canManageOrders = usePermission('orders.manage');
  const sumFigure = (figure: BranchFigure) => sumBy(branches, (branch) => branch[figure]);
  const openProducts = () => router.navigate('/products');

  return (
    <>
      <GradientPanel>
        <AppText variant="overline" color="onBrandMuted">
          {t(canViewReports ? 'salesToday' : 'ownSalesToday')}
        </AppText>
        <AppText variant="hero" color="onBrand">
          {formatMoney(sumFigure('salesTotal'))}
        </AppText>
        <AppText color="onBrandMuted">
          {`${t('sales', { count: sumFigure('ticketCount') })} · ${t('branches', { count: branches.length })}`}
        </AppText>
      </GradientPanel>
      {!hasProducts && (
        <Notice
          message={t('firstProduct')}
          action={{ label: t('goToProducts'), onPress: openProducts }}
        />
      )}
      <Columns minWidth={150}>
        <FigureTile
          icon="cash-outline"
          label={t('openRegisters')}
          value={String(openRegisters.length)}
          onPress={() => router.push('/register')}
        />
        {canManageOrders && (
          <FigureTile
            icon="file-tray-outline"
            label={t('unreadOrders')}
            value={String(sumFigure('unreadOrderCount'))}
            onPress={() => router.navigate('/orders')}
          />
        )}
        <FigureTile
          icon="trending-down"
          label={t('lowStock')}
          value={String(sumFigure('lowStockCount'))}
          onPress={openProducts}
        />
        <FigureTile
          icon="cube-outline"
          label={t('stockUnits')}
          value={formatQuantity(sumFigure('stockQuantity'))}
          onPress={openProducts}
        />
      </Columns>
      <Columns minWidth={340} gap="lg">
        <Section title={t('byBranch')}>
          <RowPanel>
            {branches.map((branch) => (
              <ListRow
                key={branch.id}
                title={branch.name}
                subtitle={`${t('sales', { count: branch.ticketCount })} · ${t('branchStock', { quantity: formatQuantity(branch.stockQuantity) })}`}
                value={formatMoney(branch.salesTotal)}
              />
            ))}
          </RowPanel>
        </Section>
        <Section title={t('registerCash')}>
          <RowPanel>
            {openRegisters.length === 0 && (
              <ListRow title={t('noOpenRegisters')} onPress={() => router.push('/register')} />
            )}
            {openRegisters.map((register) => (
              <ListRow
                key={register.id}
                title={register.userName}
                subtitle={t('openedAt', {
                  branch: branches.find(({ id }) => id === register.branchId)?.name ?? '',
                  time: formatDateTime(register.openedAt),
                })}
                value={formatMoney(register.expectedCash)}
              />
            ))}
          </RowPanel>
        </Section>
      </Columns>
    </>
  );
}
