import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { SupplierOrderDetail } from '@persiana/contracts/wholesaleSchemas';
import { hasShipped } from '@persiana/domain/wholesale/dropshipStatus';
import { DEFAULT_MARKUP_RATE } from '@persiana/domain/wholesale/resalePricing';
import { FormSheet, RateField } from '@/components/forms';
import { AppText, PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';

function ReceiveSheet({ order, onClose }: { order: SupplierOrderDetail; onClose(): void }) {
  const { t } = useTranslation('wholesale');
  const branch = useWorkspace().branches.find(({ id }) => id === order.branchId);
  const form = useApiForm(wholesaleApi.receiveSupplierOrder, {
    defaultValues: { supplierOrderId: order.id, markupRate: DEFAULT_MARKUP_RATE },
    onSuccess({ receiptId }) {
      showToast(t('receive.done'));
      onClose();
      router.push(`/purchasing/${receiptId}`);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('receive.label')}
      submitLabel={t('receive.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{t('receive.explanation', { branch: branch?.name ?? '' })}</AppText>
      <RateField form={form} name="markupRate" label={t('markup')} hint={t('receive.markupHint')} />
    </FormSheet>
  );
}

export function SupplierOrderActions({ order }: { order: SupplierOrderDetail }) {
  const { t } = useTranslation(['wholesale', 'common']);
  const [isReceiving, setIsReceiving] = useState(false);
  const sendCancellation = useSendCommand(wholesaleApi.cancelSupplierOrder);
  const cancel = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cancel.title', { name: order.supplierName }),
      message: t('orders.cancel.body'),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('common:back'),
      isDestructive: true,
    });
    if (isConfirmed) await sendCancellation({ supplierOrderId: order.id });
  });
  const canReceive = hasShipped(order) && !order.recipientName && !order.receiptId;
  const canCancel = !hasShipped(order) && order.status !== 'cancelled';
  return (
    <>
      {canReceive && <PillButton label={t('receive.label')} onPress={() => setIsReceiving(true)} />}
      {(order.isAffiliationActive || canCancel) && (
        <Row>
          {order.isAffiliationActive && (
            <PillButton
              fill
              variant="secondary"
              label={t('orders.repeat')}
              onPress={() => router.push(`/wholesale/orders/${order.id}/repeat`)}
            />
          )}
          {canCancel && (
            <PillButton
              fill
              variant="danger"
              label={t('orders.cancel.label')}
              loading={cancel.isPending}
              onPress={cancel.run}
            />
          )}
        </Row>
      )}
      {isReceiving && <ReceiveSheet order={order} onClose={() => setIsReceiving(false)} />}
    </>
  );
}
