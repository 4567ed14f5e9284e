import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_OPTION_LABELS, type OrderPaymentStatus } from '@persiana/domain/orders/order';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { FormSheet } from '@/components/forms';
import { ListRow, PillButton, RowPanel, Section, StatusTag } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import type { Tone } from '@/theme';
import { getDefaultPayment, PaymentFields } from './PaymentFields';

const STATUS_TONES: Record<OrderPaymentStatus, Tone> = {
  received: 'good',
  refunding: 'caution',
  refunded: 'neutral',
};

function RecordPaymentSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const { t } = useTranslation('orders');
  const form = useApiForm(ordersApi.recordOrderPayment, {
    defaultValues: { orderId: order.id, payment: getDefaultPayment(order) },
    onSuccess() {
      showToast(t('payment.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('actions.recordPayment')}
      submitLabel={t('payment.submit')}
      onClose={onClose}
    >
      <PaymentFields
        form={form}
        methodName="payment.method"
        referenceName="payment.reference"
        amount={order.total}
      />
    </FormSheet>
  );
}

export function OrderPaymentSection({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const [isRecording, setIsRecording] = useState(false);
  const isDue = !order.isPaid && order.status !== 'cancelled';
  if (!isDue && order.payments.length === 0) return null;
  return (
    <Section title={t('detail.payment')}>
      <RowPanel>
        {order.payments.map(({ id, method, amount, reference, status }) => (
          <ListRow
            key={id}
            title={PAYMENT_LABELS[method]}
            subtitle={reference}
            value={formatMoney(amount)}
            status={
              method === 'account' && status === 'received' ? (
                <StatusTag tone="neutral" label={t('detail.onAccount')} />
              ) : (
                <StatusTag
                  tone={STATUS_TONES[status]}
                  label={t(`detail.paymentStatus.${status}`)}
                />
              )
            }
          />
        ))}
        {isDue && (
          <ListRow
            title={t('unpaid')}
            subtitle={PAYMENT_OPTION_LABELS[order.paymentOption]}
            trailing={
              <PillButton
                variant="secondary"
                label={t('actions.recordPayment')}
                onPress={() => setIsRecording(true)}
              />
            }
          />
        )}
      </RowPanel>
      {isRecording && <RecordPaymentSheet order={order} onClose={() => setIsRecording(false)} />}
    </Section>
  );
}
