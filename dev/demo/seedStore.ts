import { randomUUID } from 'node:crypto';
import { ordersApi } from '@persiana/contracts/orders';
import { productsApi } from '@persiana/contracts/products';
import { storeApi } from '@persiana/contracts/store';
import type { StoreSection } from '@persiana/contracts/storeConfig';
import { getCallbackPath } from '@persiana/server/modules/orders/callbackUrl';
import { createShopper } from '../shopper';
import { postCallback } from '../standIns/signedCallbacks';
import type { DemoShop } from './createDemoShop';

interface DemoOrder {
  /** Quantity by search text. */
  items: Record<string, string>;
  details: { name: string; email: string } & Record<string, string>;
  status: 'new' | 'accepted' | 'shipped' | 'delivered';
}

const PICKUP = { deliveryKind: 'pickup', paymentOption: 'onDelivery' };
const SHIPPING = { deliveryKind: 'shipping', paymentOption: 'transfer' };

const WEB_ORDERS: DemoOrder[] = [
  {
    items: { 'yerba suave': '2', alfajor: '6' },
    details: {
      ...PICKUP,
      name: 'Paula Medina',
      email: 'paula.medina@example.test',
      phone: '341 555-0171',
    },
    status: 'delivered',
  },
  {
    items: { termo: '1', 'mate calabaza': '1' },
    details: {
      ...SHIPPING,
      name: 'Bruno Salas',
      email: 'bruno.salas@example.test',
      phone: '351 555-0172',
      street: 'Obispo Trejo 410',
      city: 'Córdoba',
      postalCode: '5000',
    },
    status: 'shipped',
  },
  {
    items: { 'dulce leche': '2', 'queso cremoso': '0.75' },
    details: {
      ...PICKUP,
      name: 'Inés Cabral',
      email: 'ines.cabral@example.test',
      phone: '341 555-0173',
    },
    status: 'accepted',
  },
  {
    items: { malbec: '2', fideos: '3', aceite: '1' },
    details: {
      ...SHIPPING,
      name: 'Ramiro Luna',
      email: 'ramiro.luna@example.test',
      phone: '341 555-0174',
      street: 'Urquiza 1730, 4.º B',
      city: 'Rosario',
      postalCode: '2000',
      note: 'Estoy después de las 18.',
    },
    status: 'new',
  },
];

function buildSections(giftCategoryId: string | null): StoreSection[] {
  return [
    {
      type: 'banner',
      title: 'El almacén del barrio, en tu casa',
      subtitle: 'Pedí antes de las 17 y te lo llevamos hoy a todo Rosario.',
      imageId: null,
      buttonLabel: 'Hacer mi pedido',
      categoryId: null,
    },
    {
      type: 'productGrid',
      title: 'Para todos los días',
      categoryId: null,
      sortOrder: 'name',
      productCount: 8,
    },
    {
      type: 'productGrid',
      title: 'Para regalar',
      categoryId: giftCategoryId,
      sortOrder: 'newest',
      productCount: 4,
    },
    {
      type: 'text',
      title: 'Desde 1987 en San Martín al 800',
      body: 'Somos una familia que elige cada producto como si fuera para su mesa.\nAbrimos de lunes a sábado, de 8 a 21.',
    },
  ];
}

async function publishStore({ admin, mainBranchId, secondBranchId }: DemoShop): Promise<string> {
  const { items: categories } = await admin.call(productsApi.listCategories);
  const { version, draft } = await admin.call(storeApi.getStore);
  const saved = await admin.call(storeApi.saveStoreDraft, {
    version,
    draft: {
      ...draft,
      slug: 'el-ceibo',
      description: 'Almacén, fiambrería y regalos regionales en Rosario.',
      email: 'hola@demo.test',
      phone: '341 555-0100',
      brandColor: '#1F5C3F',
      backgroundColor: '#F6F7F1',
      sections: buildSections(categories.find(({ name }) => name === 'Regalería')?.id ?? null),
      branchId: mainBranchId,
      pickupBranchIds: [mainBranchId, secondBranchId],
      transfer: { isEnabled: true, account: 'demo.no.transferir', holder: 'Marta Giménez' },
      acceptsOnlinePayment: true,
      offersCarrier: true,
      ownShipping: {
        isEnabled: true,
        zones: [{ firstPostalCode: '2000', lastPostalCode: '2013', cost: 250_000 }],
        freeThreshold: 4_000_000,
      },
    },
  });
  return (await admin.call(storeApi.publishStore, saved)).url;
}

async function placeOrder(
  { salesperson, mainBranchId: branchId }: DemoShop,
  storeUrl: string,
  order: DemoOrder,
) {
  const shopper = createShopper(storeUrl);
  for (const [search, quantity] of Object.entries(order.items)) {
    const [variant] = (await salesperson.call(productsApi.searchVariants, { branchId, search }))
      .items;
    if (!variant) throw new Error(`No demo product matches "${search}"`);
    await shopper.addToCart(variant, quantity);
  }
  await shopper.submitCheckout({ ...order.details, pickupBranchId: branchId });
}

async function advanceOrder({ salesperson }: DemoShop, { details, status }: DemoOrder) {
  const [order] = (await salesperson.call(ordersApi.listOrders, { search: details.name })).items;
  if (!order) throw new Error(`The order of ${details.name} was not placed`);
  const orderId = order.id;
  if (status === 'new') return;
  await salesperson.call(ordersApi.acceptOrder, { orderId });
  if (status === 'accepted') return;
  await salesperson.call(ordersApi.fulfilOrder, {
    orderId,
    status,
    payment: { method: 'transfer' },
    issuesDeliveryNote: status === 'shipped',
  });
}

export async function seedStore(shop: DemoShop): Promise<void> {
  const storeUrl = shop.server.url + new URL(await publishStore(shop)).pathname;
  for (const order of WEB_ORDERS) {
    await placeOrder(shop, storeUrl, order);
    await advanceOrder(shop, order);
  }
  await postCallback(shop.server.url + getCallbackPath('messaging', shop.businessId), {
    id: randomUUID(),
    name: 'Delia Moyano',
    phone: '+54 9 341 555-0175',
    text: 'Hola! Me preparás 2 yerbas de 1kg, medio kilo de queso y una gaseosa grande? Gracias',
  });
}
