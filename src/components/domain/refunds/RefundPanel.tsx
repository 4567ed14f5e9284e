/** One past return, exchange or cancellation of a sale. */
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SaleRefund } from '@persiana/contracts/sales';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { REFUND_KIND_LABELS } from '@persiana/domain/refunds/refund';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, MoneyRow, Panel, PillButton, Stack } from '@/components/ui';

export function RefundPanel({ refund }: { refund: SaleRefund }) {
  const { t } = useTranslation('sales');
  const { kind, reason, refundedAt, userName, exchangeCredit, exchangeSaleId } = refund;
  return (
    <Panel>
      <Stack gap="none">
        <AppText variant="strong">{compact([REFUND_KIND_LABELS[kind], reason]).join(': ')}</AppText>
        <AppText variant="caption">
          {compact([formatDateTime(refundedAt), refund.branchName, userName]).join(' · ')}
        </AppText>
      </Stack>
      <AppText>
        {refund.lines
          .map(({ quantity, name }) => `${formatQuantityValue(quantity)} × ${name}`)
          .join('\n')}
      </AppText>
      {exchangeCredit > 0 && <MoneyRow label={t('exchangeCredit')} amount={-exchangeCredit} />}
      {refund.payments.map(({ method, amount }) => (
        <MoneyRow key={method} label={PAYMENT_LABELS[method]} amount={-amount} />
      ))}
      {exchangeSaleId ? (
        <PillButton
          variant="text"
          label={t('refund.exchangeSale')}
          onPress={() => router.push(`/sales/${exchangeSaleId}`)}
        />
      ) : null}
    </Panel>
  );
}
