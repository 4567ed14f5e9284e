import { useTranslation } from 'react-i18next';
import type { SupplierOrderSummary } from '@persiana/contracts/wholesaleSchemas';
import {
  AFFILIATION_STATUS_LABELS,
  type AffiliationStatus,
} from '@persiana/domain/wholesale/affiliationStatus';
import { StatusTag, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { OrderStatusTag } from '../orders/OrderStatusTag';

const AFFILIATION_STYLES: Record<AffiliationStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'caution', icon: 'time' },
  active: { tone: 'good', icon: 'checkmark-circle' },
  declined: { tone: 'neutral', icon: 'close-circle' },
  ended: { tone: 'neutral', icon: 'remove-circle' },
};

export function AffiliationTag({ status }: { status: AffiliationStatus }) {
  return <StatusTag label={AFFILIATION_STATUS_LABELS[status]} {...AFFILIATION_STYLES[status]} />;
}

/** The supplier's status, in the buyer's words. */
export function SupplierOrderTag({ order }: { order: SupplierOrderSummary }) {
  const { t } = useTranslation('wholesale');
  if (order.receiptId)
    return <StatusTag tone="good" icon="file-tray-full" label={t('orders.received')} />;
  if (order.status === 'new')
    return <StatusTag tone="caution" icon="time" label={t('orders.awaiting')} />;
  return <OrderStatusTag status={order.status} />;
}
