import { lockOwnedRow } from '../../../db/model';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import { SupplierOrder } from '../models';

export async function lockSupplierOrder(context: CommandContext, supplierOrderId: string) {
  const supplierOrder = await lockOwnedRow(context, SupplierOrder, supplierOrderId);
  assertBranchAccess(context, supplierOrder.branchId);
  return supplierOrder;
}
