/** Lists the user's other branches with what each lacks, and moves the order to the one pressed. */
import { useTranslation } from 'react-i18next';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { ListRow, Notice, QueryView, RowPanel, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';

export function MoveOrderSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const { t } = useTranslation('orders');
  const query = useApiQuery(ordersApi.listOrderDestinations, { orderId: order.id });
  const sendMove = useSendCommand(ordersApi.moveOrder);
  const move = useAction(async ({ id, name }: { id: string; name: string }) => {
    await sendMove({ orderId: order.id, branchId: id });
    showToast(t('move.done', { name }));
    onClose();
  });
  const hasLines = order.lines.length > 0;

  function describeStock(shortages: string[]): string {
    return shortages.length > 0
      ? t('move.shortages', { shortages: shortages.join(', ') })
      : t('move.inStock');
  }

  return (
    <Sheet title={t('move.title')} onClose={onClose}>
      {hasLines && order.delivery.method === 'pickup' && (
        <Notice tone="caution" message={t('move.pickupNotice')} />
      )}
      <QueryView query={query}>
        {({ items }) => (
          <RowPanel>
            {items.map((branch) => (
              <ListRow
                key={branch.id}
                icon="storefront-outline"
                title={branch.name}
                subtitle={hasLines ? describeStock(branch.shortages) : undefined}
                onPress={() => move.run(branch)}
              />
            ))}
          </RowPanel>
        )}
      </QueryView>
    </Sheet>
  );
}
