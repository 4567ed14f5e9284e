export const OVERRIDE_ACTIONS = [
  'discount',
  'priceList',
  'creditLimit',
  'return',
  'cancellation',
  'purchaseLookup',
] as const;
export type OverrideAction = (typeof OVERRIDE_ACTIONS)[number];

const OVERRIDE_ACTION_LABELS: Record<OverrideAction, string> = {
  discount: 'Descuento manual',
  priceList: 'Otra lista de precios',
  creditLimit: 'Superar el límite de crédito',
  return: 'Devolución',
  cancellation: 'Anulación',
  purchaseLookup: 'Ver compras de otras sucursales',
};

export function formatOverrideActions(actions: readonly OverrideAction[]): string {
  return actions.map((action) => OVERRIDE_ACTION_LABELS[action]).join(' · ');
}
