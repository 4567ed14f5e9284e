import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RECEIVABLE_METHODS, type OrderDetail } from '@persiana/contracts/orders';
import type { Centavos } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { ChoiceField, TextField } from '@/components/forms';
import { MoneyRow } from '@/components/ui';
import type { AppForm } from '@/hooks/useSchemaForm';

const METHOD_OPTIONS = RECEIVABLE_METHODS.map((value) => ({
  value,
  label: PAYMENT_LABELS[value],
}));

interface PaymentFieldsProps<Values extends FieldValues> {
  form: AppForm<Values>;
  methodName: FieldPath<Values>;
  referenceName: FieldPath<Values>;
  amount: Centavos;
}

export function getDefaultPayment({ paymentOption }: OrderDetail) {
  return { method: paymentOption === 'onDelivery' ? 'cash' : 'transfer' } as const;
}

export function PaymentFields<Values extends FieldValues>(props: PaymentFieldsProps<Values>) {
  const { form, methodName, referenceName, amount } = props;
  const { t } = useTranslation('orders');
  return (
    <>
      <MoneyRow label={t('payment.amount')} variant="figure" amount={amount} />
      <ChoiceField
        form={form}
        name={methodName}
        label={t('payment.method')}
        options={METHOD_OPTIONS}
      />
      <TextField form={form} name={referenceName} label={t('payment.reference')} isOptional />
    </>
  );
}
