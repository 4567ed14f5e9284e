import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { AppText, ListRow, RowPanel, Section } from '@/components/ui';
import { openSales } from '../reports/reportParts';

export function BranchesSection({ dashboard: { branches } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  return (
    <Section title={t('byBranch')}>
      <RowPanel>
        {branches.map(({ id, name, ticketCount, stockQuantity, salesTotal, profit }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${t('sales', { count: ticketCount })} · ${t('branchStock', { quantity: formatQuantityValue(stockQuantity) })}`}
            value={formatMoney(salesTotal)}
            status={
              profit ? (
                <AppText variant="caption">
                  {t('branchProfit', { amount: formatMoney(profit) })}
                </AppText>
              ) : null
            }
            onPress={() => openSales({ branchId: id })}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
