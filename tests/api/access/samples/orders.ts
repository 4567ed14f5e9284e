import {
  buildLineConfirmation,
  createAcceptedOrder,
  createOrder,
  pasteMessage,
} from '../../../support/orders';
import { createProduct } from '../../../support/products';
import { defineBranchSample, defineBusinessSample } from '../sample';

function defineOrderSample(create, input = {}) {
  return defineBranchSample(async ({ shop }) => ({
    orderId: await create(shop, [await createProduct(shop)]),
    ...input,
  }));
}

const messageSample = defineBranchSample(async ({ shop }) => ({
  orderId: await pasteMessage(shop, '2 yerba'),
}));

const inboxSample = defineBusinessSample(async ({ shop }) => {
  await pasteMessage(shop, '2 yerba');
  return {};
});

export const listOrders = inboxSample;
export const countUnreadOrders = inboxSample;
export const getOrder = messageSample;
export const markOrderRead = messageSample;
export const proposeOrderLines = messageSample;
export const cancelOrder = messageSample;
export const acceptOrder = defineOrderSample(createOrder);
export const prepareOrder = defineOrderSample(createAcceptedOrder);
export const recordOrderPayment = defineOrderSample(createOrder, {
  payment: { method: 'transfer' },
});
export const fulfilOrder = defineOrderSample(createAcceptedOrder, {
  status: 'delivered',
  payment: { method: 'transfer' },
});

export const listOrderDestinations = messageSample;

export const moveOrder = defineBranchSample(async ({ shop }) => ({
  orderId: await pasteMessage(shop, '2 yerba'),
  branchId: shop.secondBranchId,
}));

export const pasteOrderMessage = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  text: '2 yerba',
  contact: { name: 'Sofía Ruiz' },
}));

export const confirmOrderLines = defineBranchSample(async ({ shop }) =>
  buildLineConfirmation(await pasteMessage(shop, '2 yerba'), [await createProduct(shop)]),
);
