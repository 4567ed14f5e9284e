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

function isPaymentDue(order: OrderDetail): boolean {
  return !order.isPaid && order.paymentOption !== 'account';
}

function NextStepNotice({ order, plan }: { order: OrderDetail; plan: DropshipPlan }) {
  const { t } = useTranslation('wholesale');
  if (plan.hasUnsentLines) {
    const wasRefused = plan.supplierOrders.at(-1)?.status === 'cancelled';
    if (wasRefused) return <Notice tone="bad" message={t('dropship.refused')} />;
    return (
      <Notice
        tone="caution"
        message={t(isPaymentDue(order) ? 'dropship.unpaid' : 'dropship.unsent')}
      />
    );
  }
  const isWaiting = plan.supplierOrders.some(
    (sent) => sent.status !== 'cancelled' && !hasShipped(sent),
  );
  if (isWaiting && isPaymentDue(order))
    return <Notice tone="caution" message={t('dropship.unpaidShipment')} />;
  const isMixed = order.lines.some((line) => !line.isDropship);
  return (
    isWaiting && (
      <Notice tone="info" message={t(isMixed ? 'dropship.mixed' : 'dropship.automatic')} />
    )
  );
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

  const openOffer = plan.offers.find((offer) => offer.affiliationId === affiliationId);
  return (
    <Section title={t('dropship.title')}>
      <NextStepNotice order={order} plan={plan} />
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
          variant={plan.hasUnsentLines ? 'primary' : 'secondary'}
          icon="paper-plane-outline"
          label={t('dropship.forward', { name: offer.supplierName })}
          disabled={plan.hasUnsentLines && isPaymentDue(order)}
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
