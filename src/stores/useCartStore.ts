import { create } from 'zustand';
import { ONE_UNIT, type Quantity } from '@persiana/domain/numbers/quantity';

export const useCartStore = create<{ quantities: Record<string, Quantity> }>(() => ({
  quantities: {},
}));

export function setCartQuantity(variantId: string, quantity: Quantity): void {
  useCartStore.setState(({ quantities }) => ({
    quantities: { ...quantities, [variantId]: quantity },
  }));
}

export function addToCart(variantId: string): void {
  setCartQuantity(variantId, (useCartStore.getState().quantities[variantId] ?? 0) + ONE_UNIT);
}

export function clearCart(): void {
  useCartStore.setState({ quantities: {} });
}
