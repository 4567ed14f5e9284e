import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockApi } from '@persiana/contracts/stock';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { getStockItem } from './getStockItem';
import { lockLots } from './lockLots';
import { setMinimums } from './setMinimums';

export async function setStockMinimum(
  context: CommandContext,
  { branchId, variantId, minimum }: ParsedInputOf<typeof stockApi.setStockMinimum>,
) {
  const { name } = await getStockItem(context, variantId);
  // A sale in progress cannot see a new minimum, so its lots are waited for.
  await lockLots(context, branchId, [variantId]);
  const [before = { minimum: null }] = await context.query<object>(sql`
    SELECT minimum FROM stock_minimums WHERE branch_id = ${branchId} AND variant_id = ${variantId}`);
  await setMinimums(context, [{ branchId, variantId, minimum }]);
  await recordAudit(context, [
    {
      action: 'update',
      entity: 'stockLot',
      entityId: variantId,
      branchId,
      label: name,
      before,
      after: { minimum },
    },
  ]);
  return {};
}
