import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@persiana/contracts/orders';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { formatWithdrawalCode } from '@persiana/domain/orders/order';
import { canMoveOrder, ORDER_EVENT_LABELS } from '@persiana/domain/orders/orderStatus';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { formatDateTime } from '@persiana/domain/time';
import { DocumentPanel } from '@/components/domain/documents/DocumentPanel';
import { DropshipSection } from '@/components/domain/wholesale/dropship/DropshipSection';
import {
  AppText,
  ListRow,
  Notice,
  Panel,
  PillButton,
  Row,
  RowPanel,
  Section,
  Stack,
} from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CancelOrderSheet } from './CancelOrderSheet';
import { ChannelBadge } from './ChannelBadge';
import { MoveOrderSheet } from './MoveOrderSheet';
import { OrderCustomerSection } from './OrderCustomerSection';
import { OrderLinesSection } from './OrderLinesSection';
import { OrderMessages } from './OrderMessages';
import { OrderPaymentSection } from './OrderPaymentSection';
import { OrderStatusTag } from './OrderStatusTag';

function DocumentsSection({ order: { saleId, invoice, deliveryNoteId } }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  return (
    <Section title={t('detail.documents')}>
      {invoice && <DocumentPanel document={invoice} />}
      <Row>
        <PillButton
          fill
          variant="secondary"
          label={t('detail.openSale')}
          onPress={() => router.push(`/sales/${saleId}`)}
        />
        {deliveryNoteId ? (
          <PillButton
            fill
            variant="secondary"
            label={t('detail.openDeliveryNote')}
            onPress={() => router.push(`/documents/${deliveryNoteId}`)}
          />
        ) : null}
      </Row>
    </Section>
  );
}

function HistorySection({ events }: Pick<OrderDetail, 'events'>) {
  const { t } = useTranslation('orders');
  return (
    <Section title={t('detail.history')}>
      <Panel>
        {events.map(({ id, kind, note, userName, occurredAt }) => (
          <Stack key={id} gap="none">
            <AppText variant="strong">{ORDER_EVENT_LABELS[kind]}</AppText>
            {note && kind !== 'message' ? <AppText>{note}</AppText> : null}
            <AppText variant="caption">
              {compact([formatDateTime(occurredAt), userName]).join(' · ')}
            </AppText>
          </Stack>
        ))}
      </Panel>
    </Section>
  );
}

export function OrderDetailView({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const { branches, activeBranches } = useWorkspace();
  const branch = branches.find(({ id }) => id === order.branchId);
  const hasOtherBranches = listPermittedBranchIds(activeBranches, 'orders.manage').length > 1;
  const [isMoving, setIsMoving] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const isCancelled = order.status === 'cancelled';
  return (
    <>
      {order.hasWithdrawal && !isCancelled && (
        <Notice
          tone="bad"
          message={t('withdrawal.notice', { code: formatWithdrawalCode(order) })}
          action={{ label: t('actions.cancel'), onPress: () => setIsCancelling(true) }}
        />
      )}
      <RowPanel>
        <ListRow
          leading={<ChannelBadge channel={order.channel} />}
          title={order.contact.name}
          subtitle={[SALE_CHANNEL_LABELS[order.channel], branch?.name].join(' · ')}
          status={<OrderStatusTag status={order.status} />}
        />
        {canMoveOrder(order) && hasOtherBranches && (
          <ListRow
            icon="swap-horizontal"
            title={t('move.title')}
            onPress={() => setIsMoving(true)}
          />
        )}
      </RowPanel>
      <DropshipSection order={order} />
      <OrderMessages title={t('detail.messages')} events={order.events} />
      {order.lines.length > 0 && (
        <>
          <OrderLinesSection order={order} />
          <OrderPaymentSection order={order} />
        </>
      )}
      <OrderCustomerSection order={order} />
      {order.saleId ? <DocumentsSection order={order} /> : null}
      <HistorySection events={order.events} />
      {!isCancelled && !order.hasWithdrawal && (
        <PillButton
          variant="danger"
          label={t('actions.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isMoving && <MoveOrderSheet order={order} onClose={() => setIsMoving(false)} />}
      {isCancelling && <CancelOrderSheet order={order} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
