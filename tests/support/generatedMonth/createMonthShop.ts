import { createRandom } from '../../../dev/createRandom';
import { createCustomer } from '../customers';
import { createProduct } from '../products';
import { createPromotion } from '../promotions';
import { createShirts } from '../refunds';
import { ensureRegister } from '../sales';
import { addMember } from '../shop';
import { createTwoBranchShop } from '../stock';
import { createJournal } from './journal';

export const OPENING_UNIT_COUNT = 900;
export const COUPON = { code: 'DIEZ', percent: 10 };

const OPENING_FLOAT = 900_000_000;

const PRODUCTS = [
  { name: 'Yerba', category: 'Almacén', vatRate: '21', price: 520_033, cost: 280_017 },
  { name: 'Harina', category: 'Almacén', vatRate: '10.5', price: 109_099, cost: 61_111 },
  { name: 'Garrafa', category: 'Hogar', vatRate: '27', price: 1_333_337, cost: 1_100_003 },
  { name: 'Revista', category: null, vatRate: '5', price: 77_777, cost: null },
  {
    name: 'Termo',
    category: 'Hogar',
    vatRate: '21',
    price: 4_690_001,
    cost: 2_000_009,
    isUnsold: true,
  },
];

/** Sold only by the operations that swap it. */
const SHIRT = { name: 'Remera', category: 'Ropa', vatRate: '21', price: 1_000_010, cost: 400_003 };

async function addSeller(shop, role, member) {
  const user = await addMember(shop, role, member);
  for (const branchId of member.branchIds) await ensureRegister(user, branchId, OPENING_FLOAT);
  return { ...user, ...member };
}

export async function createMonthShop(server) {
  const shop = await createTwoBranchShop(server);
  const branchIds = [shop.branchId, shop.secondBranchId];
  const lots = branchIds.map((branchId) => ({ branchId, quantity: OPENING_UNIT_COUNT * 1000 }));
  const products = [];
  for (const product of PRODUCTS) {
    products.push({ ...product, ...(await createProduct(shop, { ...product, lots })) });
  }
  const stock = (1000 * OPENING_UNIT_COUNT) / 2;
  const { id, small, medium } = await createShirts(shop, branchIds, { ...SHIRT, stock });
  const shirt = { ...SHIRT, id, variantId: small.variantId, medium };
  const sellers = [
    await addSeller(shop, 'salesperson', { name: 'Carla', commissionRate: 350, branchIds }),
    await addSeller(shop, 'salesperson', {
      name: 'Dante',
      commissionRate: 125,
      branchIds: [shop.branchId],
    }),
    await addSeller(shop, 'cashier', {
      name: 'Nico',
      commissionRate: 0,
      branchIds: [shop.secondBranchId],
    }),
  ];
  for (const branchId of branchIds) await ensureRegister(shop.admin, branchId, OPENING_FLOAT);
  // The database's clock cannot be mocked, and an offline sale must fall within its shift.
  await server.pool.query("UPDATE registers SET opened_at = '2020-01-01' WHERE business_id = $1", [
    shop.businessId,
  ]);
  await createPromotion(shop, { code: COUPON.code });
  const customer = await createCustomer(shop, { creditLimit: 900_000_000, balance: 90_000_000 });
  return {
    ...shop,
    branchIds,
    products,
    shirt,
    sellers,
    customer,
    journal: createJournal(),
    random: createRandom('month'),
    refundableSales: [],
    swappedSales: [],
    discountedSales: [],
  };
}
