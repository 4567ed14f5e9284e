import { useTranslation } from 'react-i18next';
import { IconAction, PillButton } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { clearCart, useCartStore } from '@/stores/useCartStore';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { SHEET_KEYS } from './counterProps';

export function CounterActions({ onOpenParked }: { onOpenParked(): void }) {
  const { t } = useTranslation('pos');
  const getShortcutLabel = useShortcutLabel();
  const parkedCount = useCartStore((state) => state.parkedCarts.length);
  const isEmpty = useCartStore(
    ({ cart }) => cart.lines.length === 0 && !cart.exchange && !cart.quote,
  );

  async function discardCart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.body'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearCart();
  }

  return (
    <>
      <PillButton
        variant="secondary"
        icon={parkedCount > 0 ? undefined : 'pause-outline'}
        label={
          parkedCount > 0 ? t('parked.openWithCount', { total: parkedCount }) : t('parked.open')
        }
        shortcut={getShortcutLabel(SHEET_KEYS.parked)}
        onPress={onOpenParked}
      />
      <IconAction
        icon="trash-outline"
        label={t('discard.open')}
        disabled={isEmpty}
        onPress={discardCart}
      />
    </>
  );
}
