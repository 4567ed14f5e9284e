import { ORDER_STATUS_LABELS, type OrderStatus } from '@persiana/domain/orders/orderStatus';
import { StatusTag, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_STYLES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  new: { tone: 'caution', icon: 'notifications' },
  accepted: { tone: 'info', icon: 'thumbs-up' },
  prepared: { tone: 'info', icon: 'cube' },
  shipped: { tone: 'info', icon: 'bicycle' },
  delivered: { tone: 'good', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function OrderStatusTag({ status }: { status: OrderStatus }) {
  return <StatusTag label={ORDER_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
