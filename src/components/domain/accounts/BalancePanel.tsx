import { useTranslation } from 'react-i18next';
import type { CustomerProfile } from '@persiana/contracts/customers';
import { getAvailableCredit } from '@persiana/domain/accounts/creditLimit';
import { describeBalance } from '@persiana/domain/accounts/entries';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, FittedAmount, GradientPanel, Row, Stack, StatusTag } from '@/components/ui';

export function BalancePanel({ customer }: { customer: CustomerProfile }) {
  const { t } = useTranslation('customers');
  const { balance, creditLimit, overdueAmount } = customer;
  const { label, value } = describeBalance(balance);
  const isOverLimit = balance > creditLimit;
  const credit = {
    available: formatMoney(getAvailableCredit(customer)),
    limit: formatMoney(creditLimit),
  };
  return (
    <GradientPanel>
      <Stack gap="none" role="group" aria-label={t('ledger.balance')}>
        <AppText variant="overline" color="onBrandMuted">
          {balance === 0 ? t('balance.settled') : label}
        </AppText>
        <FittedAmount variant="hero" color="onBrand" value={value} />
        <AppText variant="caption" color="onBrandMuted">
          {creditLimit > 0 || balance < 0 ? t('balance.available', credit) : t('balance.noCredit')}
        </AppText>
      </Stack>
      {(overdueAmount > 0 || isOverLimit) && (
        <Row wrap>
          {overdueAmount > 0 && (
            <StatusTag
              tone="bad"
              label={t('balance.overdue', { amount: formatMoney(overdueAmount) })}
            />
          )}
          {isOverLimit && <StatusTag tone="caution" label={t('balance.overLimit')} />}
        </Row>
      )}
    </GradientPanel>
  );
}
