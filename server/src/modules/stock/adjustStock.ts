import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockApi } from '@persiana/contracts/stock';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { planAdjustment } from '@persiana/domain/stock/planAdjustment';
import type { CommandContext } from '../../http/context';
import { getStockItem } from './getStockItem';
import { lockLots } from './lockLots';
import { moveStock } from './moveStock';

export async function adjustStock(
  context: CommandContext,
  input: ParsedInputOf<typeof stockApi.adjustStock>,
) {
  const { commandId, branchId, variantId, batchCode, expiry, reason, note } = input;
  const item = await getStockItem(context, variantId);
  const lotsByVariant = await lockLots(context, branchId, [variantId]);
  const lot = lotsByVariant[variantId]?.find(
    (candidate) => candidate.batchCode === batchCode && candidate.expiry === expiry,
  );
  const quantity = planAdjustment(input, lot);
  assertWholeUnits(item, Math.abs((lot?.quantity ?? 0) + quantity), 'quantity');

  await moveStock(context, { reason, referenceId: commandId, note }, [
    { ...item, branchId, batchCode, expiry, quantity },
  ]);
  return {};
}
