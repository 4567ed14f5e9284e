import { xor } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { DropshipOffer } from '@persiana/contracts/wholesaleSchemas';
import { formatDeliveryAddress } from '@persiana/domain/orders/order';
import { FormSheet } from '@/components/forms';
import { AppText, ListRow, MoneyRow, RowPanel, SwitchRow } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';
import { joinDetails } from '../../stock/stockText';
import { sumLines } from '../catalog/orderDraft';
import { describeAvailability, describePricedQuantity } from '../wholesaleText';

const selectionSchema = wholesaleApi.forwardOrder.input.pick({ variantIds: true });

interface ForwardSheetProps {
  order: OrderDetail;
  offer: DropshipOffer;
  /** Reads `offer` again, since a refusal may be due to new prices. */
  refetchOffer(): void;
  onClose(): void;
}

export function ForwardSheet({ order, offer, refetchOffer, onClose }: ForwardSheetProps) {
  const { t } = useTranslation('wholesale');
  const forwardOrder = useSendCommand(wholesaleApi.forwardOrder);
  const { affiliationId, lines } = offer;
  const sumSelection = (variantIds: string[]) =>
    sumLines(lines.filter((line) => variantIds.includes(line.variantId)));
  const form = useSchemaForm(selectionSchema, {
    defaultValues: {
      variantIds: lines.filter((line) => line.isSuggested).map((line) => line.variantId),
    },
    async onSubmit({ variantIds }) {
      const command = {
        orderId: order.id,
        affiliationId,
        variantIds,
        expectedTotal: sumSelection(variantIds),
      };
      await forwardOrder(command).finally(refetchOffer);
      showToast(t('checkout.done'));
      onClose();
    },
  });
  const selectedIds = useWatch({ control: form.control, name: 'variantIds' });
  return (
    <FormSheet
      form={form}
      title={t('dropship.forward', { name: offer.supplierName })}
      submitLabel={t('dropship.submit')}
      onClose={onClose}
    >
      {lines.map((line) => (
        <SwitchRow
          key={line.variantId}
          label={line.name}
          hint={joinDetails([
            describePricedQuantity(line),
            describeAvailability(line, line.quantity),
          ])}
          value={selectedIds.includes(line.variantId)}
          onChange={() => form.setValue('variantIds', xor(selectedIds, [line.variantId]))}
        />
      ))}
      <MoneyRow label={t('dropship.cost')} variant="figure" amount={sumSelection(selectedIds)} />
      <RowPanel>
        <ListRow
          icon="location-outline"
          title={(order.delivery.recipient ?? order.contact).name}
          subtitle={formatDeliveryAddress(order.delivery)}
        />
      </RowPanel>
      <AppText variant="caption">{t('dropship.privacy')}</AppText>
    </FormSheet>
  );
}
