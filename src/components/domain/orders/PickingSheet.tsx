/** What to take from the shelves, and from which lots, with a check mark for each line. */
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { ordersApi, type OrderDetail } from '@persiana/contracts/orders';
import { AppText, Icon, ListRow, PillButton, RowPanel, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { printPrintout } from '@/services/files/printouts';
import { listPickingItems, renderPickingList } from '@/services/orders/pickingList';

export function PickingSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const { t } = useTranslation('orders');
  const [pickedIndexes, setPickedIndexes] = useState<number[]>([]);
  const items = listPickingItems(order);
  const print = useAction(() => printPrintout(renderPickingList(order)));
  const sendPreparation = useSendCommand(ordersApi.prepareOrder);
  const prepare = useAction(async () => {
    await sendPreparation({ orderId: order.id });
    onClose();
  });
  return (
    <Sheet
      title={t('picking.title')}
      onClose={onClose}
      footer={
        <>
          <PillButton
            variant="secondary"
            icon="print-outline"
            label={t('picking.print')}
            onPress={print.run}
          />
          <PillButton
            label={t('picking.submit')}
            loading={prepare.isPending}
            onPress={prepare.run}
          />
        </>
      }
    >
      <AppText variant="caption">
        {t('picking.progress', { picked: pickedIndexes.length, total: items.length })}
      </AppText>
      <RowPanel>
        {items.map(({ name, quantity, lots }, index) => {
          const isPicked = pickedIndexes.includes(index);
          return (
            <TouchableRipple
              key={index}
              role="checkbox"
              aria-checked={isPicked}
              onPress={() => setPickedIndexes(xor(pickedIndexes, [index]))}
            >
              <ListRow
                leading={<Icon name={isPicked ? 'checkbox' : 'square-outline'} size={26} />}
                title={name}
                subtitle={lots.join('\n')}
                value={quantity}
              />
            </TouchableRipple>
          );
        })}
      </RowPanel>
    </Sheet>
  );
}
