import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { COUNTER_METHODS, type CounterMethod } from '@persiana/domain/pos/tenders';
import { computeChange, formatPaymentLabel } from '@persiana/domain/sales/payments';
import { confirmDiscard, FormFooter } from '@/components/forms';
import { DetailRow, IconAction, ListRow, RowPanel, Sheet } from '@/components/ui';
import { usePaymentForm } from '@/hooks/pos/usePaymentForm';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useCartStore } from '@/stores/useCartStore';
import { CartAdjustments, CartTotal } from '../cart/CartTotals';
import type { CounterSheetProps } from '../counterProps';
import { MethodPicker } from './MethodPicker';
import { TenderFields } from './TenderFields';

export function PaymentSheet({ data, sale: { cart }, onClose }: CounterSheetProps) {
  const { t } = useTranslation('pos');
  const payment = usePaymentForm(cart, data, onClose);
  const { form, sale, tender, addedTenders } = payment;
  // Returned goods or a discount can cover the whole sale.
  const needsPayment = sale.amountDue > 0;

  function selectMethod(method: CounterMethod | undefined): void {
    if (method) form.reset({ ...form.getValues(), method, amount: null, reference: null });
  }

  const methodIndex = COUNTER_METHODS.indexOf(tender.method);
  useShortcuts(
    {
      ArrowDown: needsPayment && (() => selectMethod(COUNTER_METHODS[methodIndex + 1])),
      ArrowUp: needsPayment && (() => selectMethod(COUNTER_METHODS[methodIndex - 1])),
      Enter: !needsPayment && form.submit,
    },
    { isInSheet: true },
  );

  async function requestClose(): Promise<void> {
    if (useCartStore.getState().isConfirming) return;
    if (addedTenders.length === 0 || (await confirmDiscard())) onClose();
  }

  const usesTerminal = sale.tenders.some(({ terminalId }) => terminalId);
  const confirmLabel = t(usesTerminal ? 'payment.sendToTerminal' : 'payment.confirm');
  const footer = (
    <>
      {sale.remaining > 0 && (
        <DetailRow
          label={t('payment.remaining')}
          variant="figure"
          color="caution"
          value={formatMoney(sale.remaining)}
        />
      )}
      {needsPayment && sale.remaining === 0 && tender.method === 'cash' && (
        <DetailRow
          label={t('payment.change')}
          variant="figure"
          color="good"
          value={formatMoney(computeChange(sale.payments))}
        />
      )}
      <FormFooter
        form={form}
        submitLabel={sale.remaining > 0 ? t('payment.addPayment') : confirmLabel}
      />
    </>
  );

  return (
    <>
      <Sheet title={t('payment.title')} onClose={requestClose} footer={footer}>
        <CartAdjustments data={data} sale={sale} />
        <CartTotal data={data} sale={sale} />
        {addedTenders.length > 0 && (
          <RowPanel>
            {sale.payments.slice(0, -1).map((added, index) => (
              <ListRow
                key={index}
                title={formatPaymentLabel(added)}
                value={formatMoney(added.amount)}
                trailing={
                  <IconAction
                    variant="plain"
                    icon="close"
                    label={t('payment.removePayment', { name: formatPaymentLabel(added) })}
                    onPress={() => payment.removeTender(index)}
                  />
                }
              />
            ))}
          </RowPanel>
        )}
        {needsPayment && (
          <>
            <MethodPicker value={tender.method} onChange={selectMethod} />
            <TenderFields
              key={`${tender.method}.${addedTenders.length}`}
              data={data}
              payment={payment}
            />
          </>
        )}
      </Sheet>
      {payment.overrideSheet}
    </>
  );
}
