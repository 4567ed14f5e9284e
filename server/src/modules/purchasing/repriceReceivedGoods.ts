import { uniqBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi } from '@persiana/contracts/purchasing';
import { lockOwnedRow } from '../../db/model';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { setPrices } from '../catalog';
import { listOpenOffers } from './listOpenOffers';
import { GoodsReceipt } from './models';

export async function repriceReceivedGoods(
  context: CommandContext,
  { receiptId, prices }: ParsedInputOf<typeof purchasingApi.repriceReceivedGoods>,
) {
  const receipt = await lockOwnedRow(context, GoodsReceipt, receiptId);
  assertBranchAccess(context, receipt.branchId);
  const offers = await listOpenOffers(context, receipt);
  const offeredIds = new Set(offers.map((offer) => offer.variantId));
  if (!prices.every(({ variantId }) => offeredIds.has(variantId))) {
    throw createConflictError(
      'stale_version',
      'Alguien cambió estos precios o costos. Volvé a abrirlos para ver lo último.',
    );
  }
  await setPrices(
    context,
    uniqBy(prices, ({ variantId }) => variantId),
  );
  return {};
}
