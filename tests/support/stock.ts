import { purchasingApi } from '@persiana/contracts/purchasing';
import { stockApi } from '@persiana/contracts/stock';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { transfersApi } from '@persiana/contracts/transfers';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { addBranch, createShop } from './shop';

export async function createTwoBranchShop(server) {
  const shop = await createShop(server);
  return { ...shop, secondBranchId: await addBranch(shop) };
}

export function buildLot(batchCode, daysToExpiry, quantity) {
  return { batchCode, expiry: shiftDate(getBusinessDate(), daysToExpiry), quantity };
}

export async function getBranchStock(shop, { variantId }, branchId = shop.branchId) {
  const { branches } = await shop.admin.call(stockApi.getVariantStock, { variantId });
  return branches.find((branch) => branch.branchId === branchId);
}

/** The input of an adjustment by the signed `change`. */
export function buildAdjustment(shop, { variantId }, change, overrides = {}) {
  const direction = change > 0 ? 'add' : 'remove';
  return {
    branchId: shop.branchId,
    variantId,
    reason: 'correction',
    direction,
    ...overrides,
    quantity: Math.abs(change),
  };
}

export function adjustStock(shop, product, change, overrides = {}) {
  return shop.admin.call(stockApi.adjustStock, buildAdjustment(shop, product, change, overrides));
}

/** From the shop's first branch to its second. */
export function buildTransferDraft(shop, { variantId }, quantity) {
  return {
    fromBranchId: shop.branchId,
    toBranchId: shop.secondBranchId,
    lines: [{ variantId, quantity }],
  };
}

export function getTransfer(shop, transferId) {
  return shop.admin.call(transfersApi.getTransfer, { transferId });
}

export async function draftTransfer(shop, product, quantity) {
  const { id } = await shop.admin.call(
    transfersApi.createTransfer,
    buildTransferDraft(shop, product, quantity),
  );
  return { transferId: id, version: 0 };
}

/** Resolves with the ids of the transfer and of its first line. */
export async function sendTransfer(shop, product, quantity) {
  const draft = await draftTransfer(shop, product, quantity);
  await shop.admin.call(transfersApi.sendTransfer, draft);
  const { id, lines } = await getTransfer(shop, draft.transferId);
  return { transferId: id, lineId: lines[0].id };
}

export async function sendAndReceiveTransfer(shop, product, sent, received) {
  const { transferId, lineId } = await sendTransfer(shop, product, sent);
  await shop.admin.call(transfersApi.receiveTransfer, {
    transferId,
    lines: [{ lineId, received }],
  });
  return { transferId, lineId };
}

/** Records `quantity` in the branch's unfinished count, starting one if needed, and resolves with its id. */
export async function countProduct(shop, { variantId }, quantity, mode = 'replace') {
  const { id: countId } = await shop.admin.call(stockCountsApi.startStockCount, {
    branchId: shop.branchId,
  });
  await shop.admin.call(stockCountsApi.recordCountedQuantity, {
    countId,
    variantId,
    quantity,
    mode,
  });
  return countId;
}

export async function submitAndApproveCount(shop, countId, isComplete = false) {
  await shop.admin.call(stockCountsApi.submitStockCount, { countId, isComplete });
  await shop.admin.call(stockCountsApi.reviewStockCount, { countId, status: 'approved' });
}

export async function receiveGoods(shop, lines) {
  const { id } = await shop.admin.call(purchasingApi.receiveGoods, {
    branchId: shop.branchId,
    lines,
  });
  return shop.admin.call(purchasingApi.getGoodsReceipt, { receiptId: id });
}
