/** The inbox: search, filters and the live list. */
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { ordersApi, type OrderListItem } from '@persiana/contracts/orders';
import { formatMoney } from '@persiana/domain/numbers/money';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { formatDateTime } from '@persiana/domain/time';
import { NotificationOffer } from '@/components/domain/notifications/NotificationOffer';
import {
  AppText,
  DataList,
  MessageView,
  NoResultsView,
  PillButton,
  Row,
  SearchBox,
  Stack,
  StatusTag,
} from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { ChannelBadge } from './ChannelBadge';
import { OrderFilters, type OrderFilter } from './OrderFilters';
import { OrderStatusTag } from './OrderStatusTag';

interface OrderListProps {
  selectedId: string | undefined;
  onSelect(order: OrderListItem): void;
}

const formatName = ({ number, contact }: OrderListItem) => `#${number} · ${contact.name}`;
const formatTotal = (order: OrderListItem) => (order.lineCount > 0 ? formatMoney(order.total) : '');

function AttentionTag({ order }: { order: OrderListItem }) {
  const { t } = useTranslation('orders');
  if (order.status === 'cancelled') return <OrderStatusTag status={order.status} />;
  if (order.hasWithdrawal) return <StatusTag tone="bad" label={t('withdrawal.tag')} />;
  if (order.lineCount === 0)
    return <StatusTag tone="caution" icon="create" label={t('unconfirmed')} />;
  return <OrderStatusTag status={order.status} />;
}

function NoOrdersView() {
  const { t } = useTranslation('orders');
  const canManageStore = usePermission('store.manage');
  return (
    <MessageView icon="file-tray-outline" title={t('empty.title')} body={t('empty.body')}>
      <PillButton label={t('paste.title')} onPress={() => router.push('/orders/new')} />
      {canManageStore && (
        <PillButton
          variant="secondary"
          label={t('empty.openStore')}
          onPress={() => router.push('/store')}
        />
      )}
    </MessageView>
  );
}

export function OrderList({ selectedId, onSelect }: OrderListProps) {
  const { t } = useTranslation('orders');
  const { branches } = useWorkspace();
  const [filter, setFilter] = useState<OrderFilter>({});
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(ordersApi.listOrders, { ...filter, search });

  function describeOrigin({ channel, branchId }: OrderListItem): string {
    const branchName = branches.length > 1 && branches.find(({ id }) => id === branchId)?.name;
    return compact([SALE_CHANNEL_LABELS[channel], branchName]).join(' · ');
  }

  function describePayment({ isPaid, status }: OrderListItem): string {
    return status === 'cancelled' ? '' : t(isPaid ? 'paid' : 'unpaid');
  }

  return (
    <>
      <SearchBox label={t('search')} value={searchText} onChangeText={setSearchText} />
      <OrderFilters value={filter} onChange={setFilter} isCompact={selectedId !== undefined} />
      <DataList
        query={query}
        header={<NotificationOffer message={t('notification.offer')} />}
        selectedId={selectedId}
        onPressItem={onSelect}
        empty={search || filter.status || filter.channel ? <NoResultsView /> : <NoOrdersView />}
        columns={[
          {
            title: t('columns.order'),
            flex: 3,
            render: (order) => (
              <Row>
                <ChannelBadge channel={order.channel} isUnread={order.isUnread} />
                <Stack fill gap="none">
                  <AppText variant="strong" numberOfLines={2}>
                    {formatName(order)}
                  </AppText>
                  <AppText variant="caption" numberOfLines={2}>
                    {describeOrigin(order)}
                  </AppText>
                </Stack>
              </Row>
            ),
          },
          {
            title: t('columns.date'),
            flex: 1.2,
            render: (order) => formatDateTime(order.activityAt),
          },
          { title: t('columns.payment'), flex: 0.7, render: describePayment },
          {
            title: t('columns.status'),
            flex: 1.7,
            noWrap: true,
            render: (order) => <AttentionTag order={order} />,
          },
          { title: t('columns.total'), isNumeric: true, render: formatTotal },
        ]}
        describeItem={(order) => ({
          leading: <ChannelBadge channel={order.channel} isUnread={order.isUnread} />,
          title: formatName(order),
          subtitle: `${describeOrigin(order)}\n${formatDateTime(order.activityAt)}`,
          value: formatTotal(order),
          status: <AttentionTag order={order} />,
        })}
      />
    </>
  );
}
