import type { SaleCommand } from '@persiana/contracts/pos';
import { requiresHold, type Finding } from '@persiana/domain/pos/saleReview';
import type { TransactionScope } from '../../../db/scope';
import { SaleReviewRow } from '../models';

export async function openSaleReview(
  { businessId, transaction, publish }: TransactionScope,
  { commandId, branchId, issuesInvoice }: SaleCommand,
  findings: Finding[],
): Promise<void> {
  const status = requiresHold(findings) ? 'held' : 'open';
  await SaleReviewRow.create(
    { id: commandId, businessId, branchId, status, findings, issuesInvoice },
    { transaction },
  );
  publish('offlineSales', branchId);
}
