/** How a refund is paid, with the split that the server will make. */
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Centavos } from '@persiana/domain/numbers/money';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import { listRefundMethods, type PaidSale } from '@persiana/domain/refunds/refund';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { ChoiceField, type FieldBinding } from '@/components/forms';
import { MoneyRow, Notice } from '@/components/ui';

interface RefundMethodFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  sale: PaidSale;
  amount: Centavos;
}

export function RefundMethodField<Values extends FieldValues>(
  props: RefundMethodFieldProps<Values>,
) {
  const { t } = useTranslation('sales');
  const { form, name, sale, amount } = props;
  const refundMethod = useWatch({ control: form.control, name });
  const payments = planRefundPayments(amount, refundMethod, sale.paymentHistory);
  const options = listRefundMethods(sale).map((value) => ({
    value,
    label: value === 'original' ? t('refund.original') : PAYMENT_LABELS[value],
  }));
  const isPaidElsewhere = payments.some(
    ({ method }) => method === 'terminal' || method === 'transfer',
  );
  return (
    <>
      <ChoiceField form={form} name={name} label={t('refund.method')} options={options} />
      {payments.map((payment) => (
        <MoneyRow
          key={payment.method}
          label={PAYMENT_LABELS[payment.method]}
          amount={payment.amount}
        />
      ))}
      {isPaidElsewhere && <Notice message={t('refund.external')} />}
    </>
  );
}
