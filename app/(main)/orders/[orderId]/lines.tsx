import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ordersApi } from '@persiana/contracts/orders';
import { OrderLinesForm } from '@/components/domain/orders/OrderLinesForm';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery, type ApiQuery } from '@/hooks/useApiQuery';

export default function OrderLinesScreen() {
  const { t } = useTranslation('orders');
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const orderQuery = useApiQuery(ordersApi.getOrder, { orderId });
  const proposalQuery = useApiQuery(ordersApi.proposeOrderLines, { orderId });
  if (orderQuery.data && proposalQuery.data) {
    const { proposals } = proposalQuery.data;
    // A new message or another person's edit starts the form again.
    const key = `${orderQuery.data.version}:${proposals.length}`;
    return <OrderLinesForm key={key} order={orderQuery.data} proposals={proposals} />;
  }
  const pendingQuery: ApiQuery<unknown> = orderQuery.data ? proposalQuery : orderQuery;
  return (
    <Page isNarrow title={t('lines.title')} parent="/orders" permission="orders.manage">
      <QueryView query={pendingQuery}>{() => null}</QueryView>
    </Page>
  );
}
