import type { SaleCommand } from '@persiana/contracts/pos';
import { hasPermission } from '@persiana/domain/access/permissions';
import { describeCustomLine } from '@persiana/domain/pos/customLine';
import { requiresHold, type Finding } from '@persiana/domain/pos/saleReview';
import { SaleReviewRow } from '../models';
import type { SaleScope } from '../sale/saleScope';

/** A custom line could be a catalog product at a lower price, so a manager sees each one. */
function listCustomLineFindings({ branch }: SaleScope, { lines }: SaleCommand): Finding[] {
  if (hasPermission(branch.role, 'prices.edit')) return [];
  return lines
    .filter((line) => line.variantId === null)
    .map((line) => ({ kind: 'custom_line', message: describeCustomLine(line) }));
}

/** Lists a recorded sale for a manager. Does nothing if it has no findings. */
export async function openSaleReview(scope: SaleScope, command: SaleCommand): Promise<void> {
  const findings = [...scope.findings, ...listCustomLineFindings(scope, command)];
  if (findings.length === 0) return;
  const { businessId, transaction } = scope;
  const { commandId, branchId, issuesInvoice } = command;
  const status = requiresHold(findings) ? 'held' : 'open';
  await SaleReviewRow.create(
    { id: commandId, businessId, branchId, status, findings, issuesInvoice },
    { transaction },
  );
  scope.publish('offlineSales', branchId);
}
