import { RuleViolation } from '@persiana/domain/RuleViolation';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { getOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { recordAudit } from '../audit';
import { Branch, getBusinessProfile } from '../business';
import { getBuyer, issueInvoice } from '../documents';
import { lockSale, type LockedSale } from './lockSale';

async function invoiceSale(scope: TransactionScope, sale: LockedSale): Promise<void> {
  const business = await getBusinessProfile(scope);
  const branch = await getOwnedRow(scope, Branch, sale.branchId);
  await issueInvoice(scope, {
    ...sale,
    business,
    branch: { id: branch.id, posNumber: branch.posNumber ?? business.posNumber },
    saleId: sale.id,
    buyer: await getBuyer(scope, sale.customerId),
  });
}

export async function acceptHeldSale(
  scope: TransactionScope,
  { saleId, issuesInvoice }: { saleId: string; issuesInvoice: boolean },
): Promise<void> {
  const sale = await lockSale(scope, saleId);
  if (!sale.isHeld)
    throw new RuleViolation('invalid_transition', 'Esta venta ya no está retenida.');

  await Promise.all([
    scope.execute(sql`UPDATE sales SET is_held = false WHERE id = ${saleId}`),
    recordAudit(scope, [
      {
        action: 'update',
        entity: 'sale',
        entityId: saleId,
        branchId: sale.branchId,
        label: `Venta retenida ${formatSaleCode(saleId)} aceptada`,
      },
    ]),
  ]);
  if (issuesInvoice && sale.lines.some((line) => line.total > 0)) await invoiceSale(scope, sale);
  scope.publish('sales', sale.branchId);
}
