import { useTranslation } from 'react-i18next';
import { DEBT_AGES } from '@persiana/domain/accounts/debtAges';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, Columns, FittedAmount, GradientPanel, Stack } from '@/components/ui';
import { useDebtSummary } from '@/hooks/accounts/useDebtSummary';

export function DebtAgingPanel() {
  const { t } = useTranslation('customers');
  const summary = useDebtSummary();
  if (!summary?.total) return null;
  return (
    <GradientPanel>
      <Stack gap="none" role="group" aria-label={t('debtors.total')}>
        <AppText variant="overline" color="onBrandMuted">
          {t('debtors.total')}
        </AppText>
        <FittedAmount variant="hero" color="onBrand" value={formatMoney(summary.total)} />
      </Stack>
      <Columns minWidth={130} gap="sm">
        {DEBT_AGES.map((age) => (
          <Stack key={age} gap="none" role="group" aria-label={t(`debtors.ages.${age}`)}>
            <AppText variant="caption" color="onBrandMuted">
              {t(`debtors.ages.${age}`)}
            </AppText>
            <FittedAmount
              variant="amount"
              color="onBrand"
              value={formatMoney(summary.amounts[age] ?? 0)}
            />
          </Stack>
        ))}
      </Columns>
    </GradientPanel>
  );
}
