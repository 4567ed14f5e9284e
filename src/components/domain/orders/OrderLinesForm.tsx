/** Where a person confirms the lines proposed from a message, with the delivery and the payment. */
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ordersApi, type LineProposal, type OrderDetail } from '@persiana/contracts/orders';
import { multiplyByQuantity } from '@persiana/domain/numbers/quantity';
import {
  DELIVERY_METHOD_LABELS,
  formatOrderTitle,
  PAYMENT_OPTION_LABELS,
} from '@persiana/domain/orders/order';
import { CustomerPickerSheet } from '@/components/domain/customers/CustomerPickerSheet';
import { ChoiceField, FormPage, MoneyField, TextField } from '@/components/forms';
import { Columns, ListRow, MoneyRow, Notice, Panel, RowPanel, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { buildDraftLines, DraftLineList, type OrderDraftLine } from './DraftLineList';
import { OrderMessages } from './OrderMessages';

const { deliveryMethod, paymentOption } = ordersApi.confirmOrderLines.input.shape;
const DELIVERY_OPTIONS = deliveryMethod.options.map((value) => ({
  value,
  label: DELIVERY_METHOD_LABELS[value],
}));
const PAYMENT_OPTIONS = paymentOption.options.map((value) => ({
  value,
  label: PAYMENT_OPTION_LABELS[value],
}));

interface OrderLinesFormProps {
  order: OrderDetail;
  proposals: LineProposal[];
}

function toInputLines(lines: OrderDraftLine[]) {
  return lines.map(({ variant }) => ({ variantId: variant.variantId, quantity: variant.quantity }));
}

export function OrderLinesForm({ order, proposals }: OrderLinesFormProps) {
  const { t } = useTranslation('orders');
  const [lines, setLines] = useState(() => buildDraftLines(order, proposals));
  const [customerName, setCustomerName] = useState(order.customerName ?? order.contact.name);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const form = useApiForm(ordersApi.confirmOrderLines, {
    defaultValues: {
      orderId: order.id,
      version: order.version,
      customerId: order.customerId,
      lines: toInputLines(lines),
      deliveryMethod: order.delivery.method === 'pickup' ? 'pickup' : 'own',
      address: order.delivery.address,
      deliveryCost: order.delivery.cost || null,
      paymentOption: order.paymentOption === 'online' ? 'onDelivery' : order.paymentOption,
    },
    onSuccess: () => router.dismissTo(`/orders/${order.id}`),
  });
  const [method, deliveryCost] = useWatch({
    control: form.control,
    name: ['deliveryMethod', 'deliveryCost'],
  });
  const goodsTotal = sumBy(lines, ({ variant }) =>
    multiplyByQuantity(variant.unitPrice, variant.quantity),
  );
  const estimate = goodsTotal + (method === 'own' ? deliveryCost || 0 : 0);
  const unmatchedTexts = proposals
    .filter(({ candidates }) => candidates.length === 0)
    .map(({ text }) => `«${text}»`);

  function changeLines(nextLines: OrderDraftLine[]): void {
    setLines(nextLines);
    form.setValue('lines', toInputLines(nextLines), { shouldDirty: true });
    form.clearErrors('lines');
  }

  function selectCustomer({ id, name }: { id: string; name: string }): void {
    form.setValue('customerId', id, { shouldDirty: true });
    form.clearErrors('paymentOption');
    setCustomerName(name);
    setIsPickingCustomer(false);
  }

  return (
    <FormPage
      form={form}
      title={t('lines.title')}
      subtitle={formatOrderTitle(order)}
      parent={`/orders/${order.id}`}
      permission="orders.manage"
      submitLabel={t('lines.submit')}
      footer={<MoneyRow label={t('lines.estimate')} variant="figure" amount={estimate} />}
    >
      <OrderMessages
        title={t('lines.message', { name: order.contact.name })}
        events={order.events}
      />
      {unmatchedTexts.length > 0 && (
        <Notice
          tone="caution"
          message={t('lines.unmatched', { texts: unmatchedTexts.join(', ') })}
        />
      )}
      <DraftLineList branchId={order.branchId} lines={lines} onChange={changeLines} />
      <Section title={t('lines.deliveryAndPayment')}>
        <RowPanel>
          <ListRow
            icon="person-outline"
            title={customerName}
            subtitle={t('lines.changeCustomer')}
            onPress={() => setIsPickingCustomer(true)}
          />
        </RowPanel>
        <Panel>
          <ChoiceField
            form={form}
            name="deliveryMethod"
            label={t('lines.deliveryMethod')}
            options={DELIVERY_OPTIONS}
          />
          {method === 'own' && (
            <Columns>
              <TextField form={form} name="address" label={t('lines.address')} />
              <MoneyField
                form={form}
                name="deliveryCost"
                label={t('lines.deliveryCost')}
                isOptional
              />
            </Columns>
          )}
          <ChoiceField
            form={form}
            name="paymentOption"
            label={t('lines.paymentOption')}
            options={PAYMENT_OPTIONS}
          />
        </Panel>
      </Section>
      {isPickingCustomer && (
        <CustomerPickerSheet onPick={selectCustomer} onClose={() => setIsPickingCustomer(false)} />
      )}
    </FormPage>
  );
}
