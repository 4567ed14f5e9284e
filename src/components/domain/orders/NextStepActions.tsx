/** The buttons that move an order forward. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';
import { FulfilOrderSheet } from './FulfilOrderSheet';
import { PickingSheet } from './PickingSheet';

export function hasNextStep({ status, lines, isAwaitingSupplier }: OrderDetail): boolean {
  if (isAwaitingSupplier && lines.every((line) => line.isDropship)) return false;
  return status !== 'delivered' && status !== 'cancelled';
}

function NewOrderActions({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const sendAcceptance = useSendCommand(ordersApi.acceptOrder);
  const accept = useAction(async () => {
    await sendAcceptance({ orderId: order.id });
    showToast(t('actions.accepted'));
  });
  const editLines = () => router.push(`/orders/${order.id}/lines`);
  if (order.lines.length === 0) {
    return <PillButton label={t('actions.confirmLines')} onPress={editLines} />;
  }
  return (
    <Row>
      {order.channel === 'messaging' && !order.isPaid && (
        <PillButton fill variant="secondary" label={t('actions.editLines')} onPress={editLines} />
      )}
      <PillButton
        fill
        label={t('actions.accept')}
        loading={accept.isPending}
        onPress={accept.run}
      />
    </Row>
  );
}

/** Shipping makes the sale, so an order that is paid at the door goes straight to delivered. */
function getFulfilmentStatus({ delivery, paymentOption, isPaid }: OrderDetail) {
  const isPaidAtDoor = delivery.method === 'own' && paymentOption === 'onDelivery' && !isPaid;
  return delivery.method === 'pickup' || isPaidAtDoor ? 'delivered' : 'shipped';
}

function ReservedOrderActions({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const [sheet, setSheet] = useState<'picking' | 'fulfilment' | null>(null);
  const status = getFulfilmentStatus(order);
  const needsPicking = order.status === 'accepted';
  const closeSheet = () => setSheet(null);
  return (
    <Row>
      <PillButton
        fill
        variant={needsPicking ? 'secondary' : 'primary'}
        label={t(status === 'delivered' ? 'actions.deliver' : 'actions.ship')}
        disabled={order.isAwaitingSupplier}
        onPress={() => setSheet('fulfilment')}
      />
      {needsPicking && (
        <PillButton fill label={t('actions.prepare')} onPress={() => setSheet('picking')} />
      )}
      {sheet === 'picking' && <PickingSheet order={order} onClose={closeSheet} />}
      {sheet === 'fulfilment' && (
        <FulfilOrderSheet
          // A payment that arrives while the sheet is open starts its form again.
          key={String(order.isPaid)}
          order={order}
          status={status}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

function ShippedOrderActions({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const sendFulfilment = useSendCommand(ordersApi.fulfilOrder);
  const deliver = useAction(async () => {
    await sendFulfilment({ orderId: order.id, status: 'delivered' });
    showToast(t('fulfil.delivered.done'));
  });
  return (
    <PillButton
      label={t('actions.markDelivered')}
      loading={deliver.isPending}
      onPress={deliver.run}
    />
  );
}

export function NextStepActions({ order }: { order: OrderDetail }) {
  if (order.status === 'new') return <NewOrderActions order={order} />;
  if (order.status === 'shipped') return <ShippedOrderActions order={order} />;
  return <ReservedOrderActions order={order} />;
}
