import { pick } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi } from '@persiana/contracts/purchasing';
import { formatMoney, MAX_AMOUNT } from '@persiana/domain/numbers/money';
import { sumLineCosts } from '@persiana/domain/purchasing/costs';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { isExpired } from '@persiana/domain/stock/lots';
import { getBusinessDate } from '@persiana/domain/time';
import { getOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { attachCatalogData } from '../catalog';
import { moveStock } from '../stock';
import { GoodsReceipt, Supplier } from './models';
import { updateCosts } from './updateCosts';

type NewGoodsReceipt = Omit<ParsedInputOf<typeof purchasingApi.receiveGoods>, 'commandId'>;

/** Adds the lines to stock and updates their costs. It checks no permission and moves no money. */
export async function receiveGoods(scope: TransactionScope, receipt: NewGoodsReceipt) {
  const { businessId, userId, transaction } = scope;
  const { branchId, supplierId, reference } = receipt;
  const supplier = supplierId ? await getOwnedRow(scope, Supplier, supplierId) : null;
  const lines = await attachCatalogData(scope, receipt.lines);
  lines.forEach((line, index) => assertWholeUnits(line, line.quantity, `lines.${index}.quantity`));
  const total = sumLineCosts(lines);
  if (total > MAX_AMOUNT) {
    throw new RuleViolation(
      'total_too_large',
      `El total no puede superar ${formatMoney(MAX_AMOUNT)}.`,
    );
  }

  const priceOffers = await updateCosts(scope, lines);
  const storedLines = lines.map((line) =>
    pick(line, ['variantId', 'name', 'unit', 'batchCode', 'expiry', 'quantity', 'unitCost']),
  );
  const { id } = await GoodsReceipt.create(
    { businessId, branchId, supplierId, reference, userId, total, priceOffers, lines: storedLines },
    { transaction },
  );
  await moveStock(
    scope,
    { reason: 'goodsReceipt', referenceId: id, note: supplier?.name },
    storedLines.map((line) => ({ ...line, branchId })),
  );
  await recordAudit(scope, [
    {
      action: 'create',
      entity: 'goodsReceipt',
      entityId: id,
      branchId,
      label: supplier ? `Ingreso de ${supplier.name}` : 'Ingreso sin proveedor',
      after: { total, reference },
    },
  ]);
  scope.publish('purchasing', branchId);
  return { id };
}

/** As `receiveGoods`, for typed lines, where a date in the past is a typing mistake. */
export function receiveTypedGoods(scope: TransactionScope, receipt: NewGoodsReceipt) {
  const index = receipt.lines.findIndex((line) => isExpired(line, getBusinessDate()));
  if (index >= 0) {
    throw new RuleViolation(
      'expired_lot',
      'Esa fecha ya pasó. Revisá el vencimiento.',
      `lines.${index}.expiry`,
    );
  }
  return receiveGoods(scope, receipt);
}
