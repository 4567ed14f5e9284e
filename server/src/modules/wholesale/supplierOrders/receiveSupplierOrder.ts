import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { computeResaleCost } from '@persiana/domain/wholesale/resalePricing';
import type { CommandContext } from '../../../http/context';
import { resolveNames } from '../../catalog';
import { receiveGoods } from '../../purchasing';
import { confirmRemoteDelivery } from '../crossing/remoteOrders';
import { getPastSupplierAccess } from '../crossing/supplierAccess';
import { importPurchasedVariants } from '../links/importPurchasedVariants';
import { lockSupplierOrder } from './lockSupplierOrder';

export async function receiveSupplierOrder(
  context: CommandContext,
  { supplierOrderId, markupRate }: ParsedInputOf<typeof wholesaleApi.receiveSupplierOrder>,
) {
  const supplierOrder = await lockSupplierOrder(context, supplierOrderId);
  const { branchId } = supplierOrder;
  if (supplierOrder.receiptId)
    throw new RuleViolation('invalid_transition', 'Este pedido ya está ingresado.');
  const access = await getPastSupplierAccess(context, supplierOrder.affiliationId);
  const { reference, lots } = await confirmRemoteDelivery(context, supplierOrder);

  const imported = await importPurchasedVariants(context, access, lots, markupRate);
  const getSupplierId = await resolveNames(context, 'suppliers', [access.supplierName]);
  const lines = imported.flatMap(({ id, ownVariantId }) =>
    lots
      .filter((lot) => lot.variantId === id)
      .map((lot) => ({
        ...lot,
        variantId: ownVariantId,
        unitCost: computeResaleCost(lot, access.vatConditions),
      })),
  );
  const receipt = await receiveGoods(context, {
    branchId,
    supplierId: getSupplierId(access.supplierName),
    reference,
    lines,
  });
  await supplierOrder.update({ receiptId: receipt.id }, { transaction: context.transaction });
  context.publish('wholesale', branchId);
  return { receiptId: receipt.id };
}
