import { productsApi } from '@persiana/contracts/products';
import { promotionsApi } from '@persiana/contracts/promotions';
import { getBusinessDate, getDateInterval, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';

function buildValidity(firstDayOffset: number, lastDayOffset: number) {
  const today = getBusinessDate();
  const { start, end } = getDateInterval(
    shiftDate(today, firstDayOffset),
    shiftDate(today, lastDayOffset),
  );
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

/** No automatic promotion covers the Almacén category, which tests sell at list price. */
export async function seedPromotions({ admin, mainBranchId }: DemoShop): Promise<void> {
  const categories = await admin.call(productsApi.listCategories);
  const products = await admin.call(productsApi.listProducts, { branchId: mainBranchId });
  const findIds = ({ items }: typeof categories, prefix: string) =>
    items.filter(({ name }) => name.startsWith(prefix)).map(({ id }) => id);

  await admin.call(promotionsApi.createPromotion, {
    name: 'Aniversario del local',
    code: 'ANIVERSARIO',
    benefit: { type: 'percent', rate: 2000 },
    ...buildValidity(-40, -30),
  });
  await admin.call(promotionsApi.createPromotion, {
    name: 'Vecinos del barrio',
    code: 'VECINO',
    maxUses: 50,
    benefit: { type: 'fixed', amount: 150_000 },
  });
  await admin.call(promotionsApi.createPromotion, {
    name: 'Bienvenida',
    code: 'HOLA10',
    benefit: { type: 'percent', rate: 1000 },
  });
  await admin.call(promotionsApi.createPromotion, {
    name: 'Regalos en efectivo',
    benefit: { type: 'percent', rate: 1000 },
    categoryIds: findIds(categories, 'Regalería'),
    paymentMethods: ['cash'],
  });
  await admin.call(promotionsApi.createPromotion, {
    name: 'Miércoles de frescos',
    benefit: { type: 'percent', rate: 1500 },
    categoryIds: findIds(categories, 'Frescos'),
    weekdays: [3],
  });
  await admin.call(promotionsApi.createPromotion, {
    name: '3×2 en alfajores',
    benefit: { type: 'nXm', takeCount: 3, payCount: 2 },
    productIds: findIds(products, 'Alfajor'),
    ...buildValidity(-3, 27),
  });
}
