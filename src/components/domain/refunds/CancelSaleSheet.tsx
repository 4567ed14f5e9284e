import { useTranslation } from 'react-i18next';
import { refundsApi } from '@persiana/contracts/refunds';
import type { SaleDetail } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import { getDefaultRefundMethod } from '@persiana/domain/refunds/refund';
import { FormSheet, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useRefundOverride } from '@/hooks/refunds/useRefundOverride';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';
import { RefundMethodField } from './RefundMethodField';

const cancellationSchema = refundsApi.cancelSale.input.pick({ reason: true, method: true });

export function CancelSaleSheet({ sale, onClose }: { sale: SaleDetail; onClose(): void }) {
  const { t } = useTranslation('sales');
  const amount = sale.total - sale.refundedTotal;
  const { requestOverride, overrideSheet } = useRefundOverride({
    action: 'cancellation',
    saleId: sale.id,
    branchId: sale.branchId,
    amount,
  });
  const cancelSale = useSendCommand(refundsApi.cancelSale);
  const form = useSchemaForm(cancellationSchema, {
    defaultValues: { reason: '', method: getDefaultRefundMethod(sale) },
    async onSubmit(cancellation) {
      const payments = planRefundPayments(amount, cancellation.method, sale.paymentHistory);
      const override = await requestOverride(payments);
      if (!override) return;
      await cancelSale({ saleId: sale.id, ...cancellation, ...override });
      showToast(t('cancellation.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('cancellation.title')}
      submitLabel={t('cancellation.submit')}
      isDestructive
      onClose={onClose}
    >
      <AppText>{t('cancellation.body', { amount: formatMoney(amount) })}</AppText>
      <TextField form={form} name="reason" label={t('refund.reason')} />
      <RefundMethodField form={form} name="method" sale={sale} amount={amount} />
      {overrideSheet}
    </FormSheet>
  );
}
