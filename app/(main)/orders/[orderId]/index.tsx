import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { hasNextStep, NextStepActions } from '@/components/domain/orders/NextStepActions';
import { OrderDetailView } from '@/components/domain/orders/OrderDetailView';
import { Page, QueryView } from '@/components/ui';
import { useOpenedOrder } from '@/hooks/orders/useOpenedOrder';

export default function OrderScreen() {
  const { t } = useTranslation('orders');
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOpenedOrder(orderId);
  return (
    <Page
      isNarrow
      title={query.data ? formatOrderTitle(query.data) : t('detailTitle')}
      parent="/orders"
      permission="orders.manage"
      footer={query.data && hasNextStep(query.data) && <NextStepActions order={query.data} />}
    >
      <QueryView query={query}>{(order) => <OrderDetailView order={order} />}</QueryView>
    </Page>
  );
}
