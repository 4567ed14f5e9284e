/** The part of an inbox order that suppliers ship, or could. It shows nothing for most orders. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@persiana/contracts/orders';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { DropshipPlan } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { hasShipped } from '@persiana/domain/wholesale/dropshipStatus';
import { ListRow, Notice, PillButton, RowPanel, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';
import { SupplierOrderTag } from '../statusTags';
import { ForwardSheet } from './ForwardSheet';

const NEXT_STEP_TONES = {
  refused: 'bad',
  unavailable: 'bad',
  unpaid: 'caution',
  unsent: 'caution',
  unpaidShipment: 'caution',
  ownPartDue: 'caution',
  mixed: 'info',
  automatic: 'info',
} as const;

function isPaymentDue(order: OrderDetail): boolean {
  return order.total > 0 && !order.isPaid && order.paymentOption !== 'account';
}

function findNextStep(
  order: OrderDetail,
  { hasUnsentLines, supplierOrders, offers }: DropshipPlan,
): keyof typeof NEXT_STEP_TONES | null {
  const isMixed = order.lines.some((line) => !line.isDropship);
  if (hasUnsentLines) {
    if (supplierOrders.at(-1)?.status === 'cancelled') return 'refused';
    if (offers.length === 0) return 'unavailable';
    return isPaymentDue(order) ? 'unpaid' : 'unsent';
  }
  if (order.isAwaitingSupplier) {
    if (isPaymentDue(order)) return 'unpaidShipment';
    return isMixed ? 'mixed' : 'automatic';
  }
  const isOpen = order.status !== 'cancelled' && !hasShipped(order);
  if (isOpen && isMixed && supplierOrders.some(hasShipped)) return 'ownPartDue';
  return offers.length > 0 && isPaymentDue(order) ? 'unpaid' : null;
}

export function DropshipSection({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('wholesale');
  const orderId = order.id;
  const canManage = usePermission('wholesale.manage');
  const query = useApiQuery(
    wholesaleApi.getDropshipPlan,
    { orderId },
    { enabled: canManage && order.delivery.method !== 'pickup' },
  );
  const [affiliationId, setAffiliationId] = useState<string>();
  const sendReservation = useSendCommand(wholesaleApi.reserveUnsentLines);
  const reserve = useAction(async () => {
    await sendReservation({ orderId });
    showToast(t('dropship.ownStockDone'));
  });
  if (!canManage)
    return order.isAwaitingSupplier && <Notice tone="info" message={t('dropship.askManager')} />;
  const plan = query.data;
  if (!plan || (plan.offers.length + plan.supplierOrders.length === 0 && !plan.hasUnsentLines))
    return null;

  const nextStep = findNextStep(order, plan);
  const openOffer = plan.offers.find((offer) => offer.affiliationId === affiliationId);
  return (
    <Section title={t('dropship.title')}>
      {nextStep && <Notice tone={NEXT_STEP_TONES[nextStep]} message={t(`dropship.${nextStep}`)} />}
      {plan.supplierOrders.length > 0 && (
        <RowPanel>
          {plan.supplierOrders.map((sent) => (
            <ListRow
              key={sent.id}
              title={sent.supplierName}
              subtitle={formatOrderTitle(sent)}
              value={formatMoney(sent.total)}
              status={<SupplierOrderTag order={sent} />}
              onPress={() => router.push(`/wholesale/orders/${sent.id}`)}
            />
          ))}
        </RowPanel>
      )}
      {plan.offers.map((offer) => (
        <PillButton
          key={offer.affiliationId}
          variant={offer.lines.some((line) => line.isSuggested) ? 'primary' : 'secondary'}
          icon="paper-plane-outline"
          label={t('dropship.forward', { name: offer.supplierName })}
          disabled={isPaymentDue(order)}
          onPress={() => setAffiliationId(offer.affiliationId)}
        />
      ))}
      {plan.hasUnsentLines && (
        <PillButton
          variant="secondary"
          label={t('dropship.ownStock')}
          loading={reserve.isPending}
          onPress={reserve.run}
        />
      )}
      {openOffer && (
        <ForwardSheet
          order={order}
          offer={openOffer}
          refetchOffer={query.refetch}
          onClose={() => setAffiliationId(undefined)}
        />
      )}
    </Section>
  );
}
