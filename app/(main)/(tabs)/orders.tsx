import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListItem } from '@persiana/contracts/orders';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { OrderList } from '@/components/domain/orders/OrderList';
import { OrderPane } from '@/components/domain/orders/OrderPane';
import { Page, SplitView } from '@/components/ui';
import { useUnreadOrderCount } from '@/hooks/orders/useUnreadOrderCount';
import { useIsWide } from '@/hooks/useIsWide';

export default function OrdersScreen() {
  const { t } = useTranslation('orders');
  const isWide = useIsWide();
  const unreadCount = useUnreadOrderCount();
  const [selected, setSelected] = useState<OrderListItem | null>(null);
  return (
    <Page
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      permission="orders.manage"
      scrolls={false}
      actions={[
        { label: t('paste.title'), icon: 'add', onPress: () => router.push('/orders/new') },
      ]}
    >
      <SplitView
        detail={selected && <OrderPane key={selected.id} orderId={selected.id} />}
        detailTitle={selected ? formatOrderTitle(selected) : ''}
        onCloseDetail={() => setSelected(null)}
      >
        <OrderList
          selectedId={isWide ? selected?.id : undefined}
          onSelect={(order) => (isWide ? setSelected(order) : router.push(`/orders/${order.id}`))}
        />
      </SplitView>
    </Page>
  );
}
