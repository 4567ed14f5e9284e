/** Status and channel chips, each with its number of unread orders. */
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ORDER_CHANNELS, type OrderChannel } from '@persiana/domain/orders/order';
import {
  ORDER_STATUS_LABELS,
  ORDER_STATUSES,
  type OrderStatus,
} from '@persiana/domain/orders/orderStatus';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { ChoiceChips, Row, SelectBox, Stack } from '@/components/ui';
import { useUnreadOrders } from '@/hooks/orders/useUnreadOrders';
import { useIsWide } from '@/hooks/useIsWide';

export interface OrderFilter {
  status?: OrderStatus;
  channel?: OrderChannel;
}

interface OrderFiltersProps {
  value: OrderFilter;
  onChange(filter: OrderFilter): void;
  /** Select boxes in place of chips, as on a phone, for a list that shares the width with an order. */
  isCompact: boolean;
}

export function OrderFilters({ value, onChange, isCompact }: OrderFiltersProps) {
  const { t } = useTranslation('orders');
  const isWide = useIsWide();
  const counts = useUnreadOrders()?.counts ?? [];

  function buildOptions<Key extends OrderStatus | OrderChannel>(
    keys: readonly Key[],
    labels: Record<NoInfer<Key>, string>,
    allLabel: string,
  ) {
    const options = keys.map((key) => {
      const groups = counts.filter(({ status, channel }) => status === key || channel === key);
      const count = sumBy(groups, (group) => group.count);
      const label: string = labels[key];
      return { value: key, label: count > 0 ? t('filters.withUnread', { label, count }) : label };
    });
    return [{ value: undefined, label: allLabel }, ...options];
  }

  const statusFilter = {
    label: t('filters.status'),
    options: buildOptions(ORDER_STATUSES, ORDER_STATUS_LABELS, t('filters.allStatuses')),
    value: value.status,
    onChange: (status?: OrderStatus) => onChange({ ...value, status }),
  };
  const channelFilter = {
    label: t('filters.channel'),
    options: buildOptions(ORDER_CHANNELS, SALE_CHANNEL_LABELS, t('filters.allChannels')),
    value: value.channel,
    onChange: (channel?: OrderChannel) => onChange({ ...value, channel }),
  };
  return isCompact || !isWide ? (
    <Row>
      <Stack fill>
        <SelectBox hidesLabel {...statusFilter} />
      </Stack>
      <SelectBox hidesLabel {...channelFilter} />
    </Row>
  ) : (
    <>
      <ChoiceChips scrolls {...statusFilter} />
      <ChoiceChips scrolls {...channelFilter} />
    </>
  );
}
