/** Ships or delivers an order, collecting its payment if that is still due. */
import { useTranslation } from 'react-i18next';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { FormSheet, SwitchField, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import { getDefaultPayment, PaymentFields } from './PaymentFields';

interface FulfilOrderSheetProps {
  order: OrderDetail;
  status: 'shipped' | 'delivered';
  onClose(): void;
}

export function FulfilOrderSheet({ order, status, onClose }: FulfilOrderSheetProps) {
  const { t } = useTranslation('orders');
  const isDue = !order.isPaid && order.paymentOption !== 'account';
  const form = useApiForm(ordersApi.fulfilOrder, {
    defaultValues: {
      orderId: order.id,
      status,
      payment: isDue ? getDefaultPayment(order) : null,
      issuesInvoice: true,
      issuesDeliveryNote: status === 'shipped',
    },
    onSuccess() {
      showToast(t(`fulfil.${status}.done`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`fulfil.${status}.title`)}
      submitLabel={t(`fulfil.${status}.submit`)}
      onClose={onClose}
    >
      <AppText color="muted">{t('fulfil.explanation')}</AppText>
      {isDue && (
        <PaymentFields
          form={form}
          methodName="payment.method"
          referenceName="payment.reference"
          amount={order.total}
        />
      )}
      {status === 'shipped' && (
        <TextField
          form={form}
          name="trackingCode"
          label={t('fulfil.trackingCode')}
          hint={order.delivery.method === 'carrier' ? t('fulfil.trackingHint') : undefined}
          autoCapitalize="characters"
          isOptional
        />
      )}
      <SwitchField form={form} name="issuesInvoice" label={t('fulfil.issuesInvoice')} />
      <SwitchField
        form={form}
        name="issuesDeliveryNote"
        label={t('fulfil.issuesDeliveryNote')}
        disabled={order.delivery.recipient !== undefined}
      />
    </FormSheet>
  );
}
