import { createProduct } from '../../../support/products';
import * as stock from '../../../support/stock';
import { defineBranchSample, defineBusinessSample } from '../sample';

async function buildDraft({ shop }) {
  return stock.buildTransferDraft(shop, await createProduct(shop), 1000);
}

async function createDraft({ shop }) {
  return stock.draftTransfer(shop, await createProduct(shop), 1000);
}

export const listTransfers = defineBusinessSample();
export const listTransferBranches = defineBusinessSample(undefined, { listsAllBranches: true });
export const getTransfer = defineBranchSample(createDraft);
export const createTransfer = defineBranchSample(buildDraft);
export const cancelTransfer = defineBranchSample(createDraft);
export const sendTransfer = defineBranchSample(createDraft);

export const updateTransfer = defineBranchSample(async (fixture) => ({
  ...(await createDraft(fixture)),
  ...(await buildDraft(fixture)),
}));

export const receiveTransfer = defineBranchSample(async ({ shop }) => {
  const { transferId, lineId } = await stock.sendTransfer(shop, await createProduct(shop), 1000);
  return { transferId, lines: [{ lineId, received: 1000 }] };
});

export const resolveDiscrepancy = defineBranchSample(async ({ shop }) => ({
  ...(await stock.sendAndReceiveTransfer(shop, await createProduct(shop), 2000, 1000)),
  outcome: 'lost',
  quantity: 1000,
}));
