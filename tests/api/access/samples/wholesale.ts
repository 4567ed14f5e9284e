import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { createPriceList } from '../../../support/prices';
import { createShop } from '../../../support/shop';
import { receiveGoods } from '../../../support/stock';
import * as wholesale from '../../../support/wholesale';
import { defineBranchSample, defineBusinessSample } from '../sample';

/** Each shop resells for a supplier of its own, whose product it has linked and also stocks. */
const getNetwork = memoize(async (shop) => {
  const supplier = await wholesale.createSupplier(shop.server, { product: { stock: 1_000_000 } });
  const network = await wholesale.createAffiliation(shop, supplier);
  const variant = await wholesale.linkProduct(network);
  await receiveGoods(shop, [{ variantId: variant.variantId, quantity: 100_000 }]);
  return { ...network, variant };
});

async function buildProfile(shop) {
  const { profile } = await shop.admin.call(wholesaleApi.getSupplierProfile);
  return { version: profile?.version ?? 0, name: 'Mayorista', branchId: shop.branchId };
}

async function receiveRequest(shop) {
  const profile = await wholesale.saveProfile(shop, await buildProfile(shop));
  return {
    affiliationId: await wholesale.requestAffiliation(await createShop(shop.server), profile),
  };
}

async function buildAffiliationKey({ shop }) {
  return { affiliationId: (await getNetwork(shop)).affiliationId };
}

async function placeOrder({ shop }) {
  return { supplierOrderId: await wholesale.placeSupplierOrder(await getNetwork(shop)) };
}

async function placeShippedOrder({ shop }) {
  const key = await placeOrder({ shop });
  await wholesale.shipRemoteOrder(await getNetwork(shop));
  return key;
}

async function buildForwarding({ shop }) {
  const network = await getNetwork(shop);
  return wholesale.buildForwarding(
    network,
    await wholesale.createPaidOrder(shop, [network.variant]),
    network.variant,
  );
}

export const getSupplierProfile = defineBusinessSample(undefined, { listsAllBranches: true });
export const saveSupplierProfile = defineBranchSample(({ shop }) => buildProfile(shop));
export const searchListedSuppliers = defineBusinessSample();
export const listResellers = defineBusinessSample();
export const listAffiliatedSuppliers = defineBusinessSample();
export const getAffiliatedSupplier = defineBusinessSample(buildAffiliationKey);
export const endAffiliation = defineBusinessSample(({ shop }) => receiveRequest(shop));
export const previewWholesaleList = defineBusinessSample();
export const listSupplierCatalog = defineBusinessSample(buildAffiliationKey);
export const countSupplierProducts = defineBusinessSample(buildAffiliationKey);
export const listSupplierCategories = defineBusinessSample(buildAffiliationKey);
export const listLinkedVariants = defineBusinessSample();
export const listSupplierPriceChanges = defineBusinessSample();
export const listSupplierOrders = defineBusinessSample();
export const getSupplierOrder = defineBranchSample(placeOrder);
export const cancelSupplierOrder = defineBranchSample(placeOrder);
export const getSupplierInvoicePdf = defineBranchSample(placeShippedOrder);
export const forwardOrder = defineBranchSample(buildForwarding);

export const requestAffiliation = defineBusinessSample(async ({ shop }) =>
  wholesale.saveProfile(await createShop(shop.server)),
);

export const acceptAffiliation = defineBusinessSample(async ({ shop }) => ({
  ...(await receiveRequest(shop)),
  version: 0,
  priceListId: (await createPriceList(shop)).id,
}));

export const quoteSupplierItems = defineBusinessSample(async ({ shop }) => {
  const { affiliationId, supplier } = await getNetwork(shop);
  return { affiliationId, variantIds: [supplier.product.variantId] };
});

export const linkProducts = defineBusinessSample(async ({ shop }) => {
  const { affiliationId, supplier } = await getNetwork(shop);
  return { affiliationId, productIds: [supplier.product.id], markupRate: 5000 };
});

export const unlinkVariant = defineBusinessSample(async ({ shop }) => {
  const network = await getNetwork(shop);
  const product = await wholesale.createOfferedProduct(network.supplier, { name: randomUUID() });
  await wholesale.linkProduct(network, product);
  const { items } = await shop.admin.call(wholesaleApi.listLinkedVariants, {
    search: product.name,
  });
  return { linkId: items[0].id };
});

export const unlinkSupplierProducts = defineBusinessSample(async ({ shop }) => {
  const profile = await wholesale.saveProfile(await createShop(shop.server));
  return {
    affiliationId: await wholesale.requestAffiliation(shop, profile),
    archivesUnstocked: true,
  };
});

export const applySupplierPriceChanges = defineBusinessSample(async ({ shop }) => ({
  checksum: (await shop.admin.call(wholesaleApi.listSupplierPriceChanges)).checksum,
}));

export const placeSupplierOrder = defineBranchSample(async ({ shop }) =>
  wholesale.buildSupplierOrder(await getNetwork(shop)),
);

export const receiveSupplierOrder = defineBranchSample(async ({ shop }) => ({
  ...(await placeShippedOrder({ shop })),
  markupRate: 5000,
}));

export const getDropshipPlan = defineBranchSample(async ({ shop }) => ({
  orderId: (await buildForwarding({ shop })).orderId,
}));

export const reserveUnsentLines = defineBranchSample(async ({ shop }) => {
  const forwarding = await buildForwarding({ shop });
  const key = await shop.admin.call(wholesaleApi.forwardOrder, forwarding);
  await shop.admin.call(wholesaleApi.cancelSupplierOrder, key);
  return { orderId: forwarding.orderId };
});
