import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { DataList, MessageView, PillButton, SplitView } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { joinDetails } from '../../stock/stockText';
import { SupplierOrderTag } from '../statusTags';
import { describeDestination } from '../wholesaleText';
import { SupplierOrderView } from './SupplierOrderView';

export function SupplierOrderList() {
  const { t } = useTranslation('wholesale');
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePagedQuery(wholesaleApi.listSupplierOrders, {});
  return (
    <SplitView
      detail={
        selectedId ? <SupplierOrderView key={selectedId} supplierOrderId={selectedId} /> : null
      }
      detailTitle={t('orders.title')}
      onCloseDetail={() => setSelectedId(undefined)}
    >
      <DataList
        query={query}
        selectedId={selectedId}
        onPressItem={({ id }) =>
          isWide ? setSelectedId(id) : router.push(`/wholesale/orders/${id}`)
        }
        empty={
          <MessageView
            icon="cube-outline"
            title={t('orders.empty.title')}
            body={t('orders.empty.body')}
          >
            <PillButton
              label={t('orders.empty.action')}
              onPress={() => router.setParams({ tab: 'suppliers' })}
            />
          </MessageView>
        }
        columns={[
          {
            title: t('orders.order'),
            flex: 1.8,
            render: (order) => `#${order.number} · ${order.supplierName}`,
          },
          {
            title: t('orders.date'),
            render: (order) => formatDate(getBusinessDate(order.placedAt)),
          },
          { title: t('checkout.destination'), flex: 1.8, render: describeDestination },
          {
            title: t('status'),
            flex: 1.2,
            noWrap: true,
            render: (order) => <SupplierOrderTag order={order} />,
          },
          { title: t('total'), isNumeric: true, render: (order) => formatMoney(order.total) },
        ]}
        describeItem={(order) => ({
          title: `#${order.number} · ${order.supplierName}`,
          subtitle: joinDetails([
            formatDate(getBusinessDate(order.placedAt)),
            describeDestination(order),
          ]),
          value: formatMoney(order.total),
          status: <SupplierOrderTag order={order} />,
        })}
      />
    </SplitView>
  );
}
