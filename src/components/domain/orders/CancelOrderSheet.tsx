/** Says what cancelling will do, and asks for the reason. */
import { useTranslation } from 'react-i18next';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { FormSheet, TextField } from '@/components/forms';
import { AppText, Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

export function CancelOrderSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const { t } = useTranslation('orders');
  const form = useApiForm(ordersApi.cancelOrder, {
    defaultValues: { orderId: order.id },
    onSuccess() {
      showToast(t('cancel.done'));
      onClose();
    },
  });
  const payment = order.payments.find(
    ({ status, method }) => status === 'received' && method !== 'account',
  );
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('actions.cancel')}
      submitLabel={t('cancel.submit')}
      onClose={onClose}
    >
      {order.status !== 'new' && (
        <AppText>{t(order.saleId ? 'cancel.reversesSale' : 'cancel.releasesStock')}</AppText>
      )}
      <AppText>{t('cancel.irreversible')}</AppText>
      {payment && (
        <Notice
          tone="caution"
          message={t(
            payment.method === 'online' ? 'cancel.refundsOnline' : 'cancel.refundsManually',
            {
              amount: formatMoney(payment.amount - order.returnedAmount),
              method: PAYMENT_LABELS[payment.method].toLowerCase(),
            },
          )}
        />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('cancel.reason')}
        hint={t('cancel.reasonHint')}
        isOptional
      />
    </FormSheet>
  );
}
