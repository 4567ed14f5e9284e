/** What customers owe in all. Each tile opens the debtors behind it. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Columns, FigureTile } from '@/components/ui';
import { useDebtSummary } from '@/hooks/accounts/useDebtSummary';

export function DebtTiles() {
  const { t } = useTranslation('customers');
  const summary = useDebtSummary();
  if (!summary) return null;
  return (
    <Columns minWidth={140}>
      <FigureTile
        icon="wallet-outline"
        label={t('debtors.total')}
        value={formatMoney(summary.total)}
        onPress={() => router.push('/customers/debtors')}
      />
      <FigureTile
        icon="time-outline"
        color={summary.overdueTotal > 0 ? 'bad' : undefined}
        label={t('debtors.overdueTotal')}
        value={formatMoney(summary.overdueTotal)}
        onPress={() => router.push('/customers/debtors?overdue=1')}
      />
    </Columns>
  );
}
