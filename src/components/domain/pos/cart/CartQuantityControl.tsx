import type { Unit } from '@persiana/domain/catalog/units';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { QuantityControl } from '@/components/ui/QuantityControl';
import { useScanGuard } from '@/hooks/pos/useScanGuard';
import { setCartQuantity, updateCart, useCartStore } from '@/stores/useCartStore';

interface CartQuantityControlProps {
  lineId: string;
  name: string;
  quantity: Quantity;
  unit: Unit;
}

export function CartQuantityControl({ lineId, name, quantity, unit }: CartQuantityControlProps) {
  const guard = useScanGuard('cartQuantity');

  // The lines are restored instead of the text, because a line sold by amount loses it on any edit.
  function recordEdit(text: string, renderedText: string): void {
    const { lines } = useCartStore.getState().cart;
    guard.recordEdit(text, renderedText, () => updateCart({ lines }));
  }

  return (
    <QuantityControl
      name={name}
      value={quantity}
      unit={unit}
      onChange={(next) => setCartQuantity(lineId, next)}
      onEditText={recordEdit}
      onEnter={guard.handleEnter}
    />
  );
}
