import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import { formatWeekday } from '@persiana/domain/reports/dateLabels';
import { formatDate, formatDateTime } from '@persiana/domain/time';
import { AppText, ListRow, Panel, RowPanel, Section } from '@/components/ui';
import { AmountChart } from '../reports/AmountChart';
import { openSales } from '../reports/reportParts';

interface SectionProps {
  dashboard: Dashboard;
}

export function RecentDaysSection({ dashboard: { date: today, recentDays } }: SectionProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  if (recentDays.every(({ salesTotal }) => salesTotal === 0)) return null;
  return (
    <Section title={t('recentDays')}>
      <Panel>
        <AmountChart
          height={180}
          label={recentDays
            .map((day) => `${formatDate(day.date)}: ${formatMoney(day.salesTotal)}`)
            .join(', ')}
          items={recentDays}
          getAxisLabel={({ date }) =>
            date === today ? t('common:period.today') : formatWeekday(date).slice(0, 2)
          }
          series={[{ label: t('recentDays'), color: 'brand', getAmount: (day) => day.salesTotal }]}
        />
      </Panel>
    </Section>
  );
}

export function BranchesSection({ dashboard: { branches } }: SectionProps) {
  const { t } = useTranslation('dashboard');
  return (
    <Section title={t('byBranch')}>
      <RowPanel>
        {branches.map(({ id, name, ticketCount, stockQuantity, salesTotal, profit }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${t('sales', { count: ticketCount })} · ${t('branchStock', { quantity: formatQuantity(stockQuantity) })}`}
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

export function RegistersSection({ dashboard: { openRegisters } }: SectionProps) {
  const { t } = useTranslation('dashboard');
  return (
    <Section title={t('registerCash')}>
      <RowPanel>
        {openRegisters.length === 0 && (
          <ListRow
            title={t('noOpenRegisters')}
            subtitle={t('openRegister')}
            onPress={() => router.push('/register')}
          />
        )}
        {openRegisters.map(({ id, userName, branchName, openedAt, expectedCash }) => (
          <ListRow
            key={id}
            title={userName}
            subtitle={t('openedAt', { branch: branchName, time: formatDateTime(openedAt) })}
            value={formatMoney(expectedCash)}
            onPress={() => router.push(`/register/${id}`)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
