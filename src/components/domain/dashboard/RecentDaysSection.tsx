import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatWeekday } from '@persiana/domain/reports/dateLabels';
import { formatDate } from '@persiana/domain/time';
import { Panel, Section } from '@/components/ui';
import { AmountChart } from '../reports/AmountChart';

export function RecentDaysSection({
  dashboard: { date: today, recentDays },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation(['dashboard', 'common']);
  if (recentDays.every(({ salesTotal }) => salesTotal === 0)) return null;
  return (
    <Section title={t('recentDays')}>
      <Panel>
        <AmountChart
          height={180}
          showsEveryLabel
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
