/** The selected order, beside the inbox on a computer. */
import { QueryView } from '@/components/ui';
import { useOpenedOrder } from '@/hooks/orders/useOpenedOrder';
import { hasNextStep, NextStepActions } from './NextStepActions';
import { OrderDetailView } from './OrderDetailView';

export function OrderPane({ orderId }: { orderId: string }) {
  return (
    <QueryView query={useOpenedOrder(orderId)}>
      {(order) => (
        <>
          {hasNextStep(order) && <NextStepActions order={order} />}
          <OrderDetailView order={order} />
        </>
      )}
    </QueryView>
  );
}
