import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatTime } from '@persiana/domain/time';
import { ListRow, MessageView, PillButton, RowPanel, Sheet, StatusTag } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useAction } from '@/hooks/useAction';
import { resumeCart, switchCart } from '@/services/pos/cartStorage';
import { priceCounterCart } from '@/services/pos/priceCounterCart';
import { useCartStore, type ParkedCart } from '@/stores/useCartStore';
import type { CounterSheetProps } from '../counterProps';

const LISTED_LINE_COUNT = 2;

export function ParkedCartsSheet({ data, sale, onClose }: CounterSheetProps) {
  const { t } = useTranslation('pos');
  const getShortcutLabel = useShortcutLabel();
  const parkedCarts = useCartStore((state) => state.parkedCarts);
  const canPark = sale.priced.lines.length > 0;
  const openCart = useAction(async (parked?: ParkedCart) => {
    await (parked ? resumeCart(parked) : switchCart());
    onClose();
  });
  useShortcuts({ Enter: canPark && (() => openCart.run()) }, { isInSheet: true });

  return (
    <Sheet
      title={t('parked.title')}
      onClose={onClose}
      footer={
        canPark && (
          <PillButton
            label={t('parked.park')}
            shortcut={getShortcutLabel('Enter')}
            onPress={() => openCart.run()}
          />
        )
      }
    >
      {parkedCarts.length === 0 ? (
        <MessageView icon="pause-outline" title={t('parked.empty')} body={t('parked.emptyBody')} />
      ) : (
        <RowPanel>
          {parkedCarts.map((parked) => {
            const { priced, customer } = priceCounterCart(parked.cart, data, sale.soldAt);
            const names = priced.lines.slice(0, LISTED_LINE_COUNT).map((line) => line.name);
            return (
              <ListRow
                key={parked.id}
                title={`${formatTime(parked.parkedAt)} · ${customer?.name ?? t('finalConsumer')}`}
                subtitle={names.join(', ') + (priced.lines.length > LISTED_LINE_COUNT ? '…' : '')}
                value={formatMoney(priced.total)}
                status={
                  parked.cart.pendingCharge && (
                    <StatusTag tone="caution" label={t('parked.pendingCharge')} />
                  )
                }
                onPress={() => openCart.run(parked)}
              />
            );
          })}
        </RowPanel>
      )}
    </Sheet>
  );
}
