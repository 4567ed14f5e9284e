import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaleDetail } from '@persiana/contracts/sales';
import { listRemainingParts } from '@persiana/domain/refunds/refundLines';
import { Notice, PillButton, Row } from '@/components/ui';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { CancelSaleSheet } from './CancelSaleSheet';

export function RefundActions({ sale }: { sale: SaleDetail }) {
  const { t } = useTranslation('sales');
  const canReview = usePermission('sales.override');
  const canViewOrders = usePermission('orders.manage');
  // A cancellation restocks the sale's own branch, whereas a return restocks the current one.
  const isBranchActive = useWorkspace().activeBranches.some(({ id }) => id === sale.branchId);
  const [isCancelling, setIsCancelling] = useState(false);
  if (sale.isHeld) {
    const review = { label: t('review'), onPress: () => router.push('/offline/reviews') };
    return <Notice tone="caution" message={t('held')} action={canReview ? review : undefined} />;
  }
  if (listRemainingParts(sale.lines).length === 0) return null;
  return (
    <Row wrap>
      <PillButton
        fill
        variant="secondary"
        label={t('refund.title')}
        onPress={() => router.push(`/sales/refund?saleId=${sale.id}`)}
      />
      {sale.channel === 'pos' && !sale.isSwap && isBranchActive && (
        <PillButton
          fill
          variant="danger"
          label={t('cancellation.title')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {sale.orderId !== null && canViewOrders && (
        <PillButton
          fill
          variant="secondary"
          label={t('viewOrder')}
          onPress={() => router.push(`/orders/${sale.orderId}`)}
        />
      )}
      {isCancelling && <CancelSaleSheet sale={sale} onClose={() => setIsCancelling(false)} />}
    </Row>
  );
}
