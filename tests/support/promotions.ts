import { promotionsApi } from '@persiana/contracts/promotions';

/** An automatic 10% discount on everything. A `code` makes it a coupon. */
export async function createPromotion(shop, overrides = {}) {
  const definition = {
    name: 'Promo de prueba',
    benefit: { type: 'percent', rate: 1000 },
    ...overrides,
  };
  const { id } = await shop.admin.call(promotionsApi.createPromotion, definition);
  return { id, ...definition };
}
