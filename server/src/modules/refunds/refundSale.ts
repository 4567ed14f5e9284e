import { sumBy } from 'es-toolkit';
import type { Centavos } from '@persiana/domain/numbers/money';
import { REFUND_KIND_LABELS, type RefundKind } from '@persiana/domain/refunds/refund';
import {
  listRemainingParts,
  listReturnedLots,
  prorateAmount,
  prorateSettledAmounts,
  selectRequestedParts,
  toCreditLine,
  type RequestedLine,
  type ReturnedPart,
} from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import type { StockDemand } from '@persiana/domain/stock/allocateLines';
import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { issueCreditNote, postNoteEntries, voidInvoice } from '../documents';
import { releaseCoupon } from '../promotions';
import { lockSale, markSaleCancelled, type LockedSale, type StoredSaleLine } from '../sales';
import { lockLots, moveStock, type LotChange } from '../stock';
import { payRefund, type RefundPayout } from './payRefund';

export interface NewRefund extends RefundPayout {
  saleId: string;
  kind: RefundKind;
  /** Omitted, all that earlier refunds left. */
  lines?: readonly RequestedLine[];
  reason: string | null;
  /** The new sale of an exchange. The refund pays for it first. */
  exchangeSale?: { id: string; total: Centavos; lines: readonly StockDemand[]; soldAt?: Date };
}

type Part = ReturnedPart<StoredSaleLine>;

export function createHeldSaleError(): RuleViolation {
  return new RuleViolation('sale_held', 'Un encargado tiene que revisar esta venta primero.');
}

function selectParts(sale: LockedSale, { lines }: NewRefund): Part[] {
  if (sale.status === 'cancelled') {
    throw new RuleViolation('invalid_transition', 'Esta venta ya está anulada.');
  }
  if (sale.isHeld && lines) throw createHeldSaleError();
  const parts = lines ? selectRequestedParts(sale.lines, lines) : listRemainingParts(sale.lines);
  if (parts.length === 0) {
    throw new RuleViolation('nothing_to_refund', 'Ya se devolvió todo lo de esta venta.');
  }
  return parts;
}

function listRestocks(branchId: string, part: Part): LotChange[] {
  const { variantId, name, lots } = part.line;
  if (variantId === null) return [];
  return listReturnedLots(lots, part).map((lot) => ({ ...lot, branchId, variantId, name }));
}

function buildRefundLine(refundId: string, part: Part) {
  return {
    id: generateId(),
    refundId,
    saleLineId: part.line.id,
    quantity: part.quantity,
    total: prorateAmount(part.line.total, part),
    ...prorateSettledAmounts(part),
  };
}

/** Reverses a sale or part of it: stock, money, account, commission and invoice. Checks no permission. */
export async function refundSale(scope: TransactionScope, refund: NewRefund) {
  const { id, saleId, kind, reason, registerId, exchangeSale } = refund;
  const sale = await lockSale(scope, saleId);
  const { branchId = sale.branchId } = refund;
  const parts = selectParts(sale, refund);
  const lines = parts.map((part) => buildRefundLine(id, part));
  const total = sumBy(lines, (line) => line.total);
  const exchangeCredit = Math.min(total, exchangeSale?.total ?? 0);

  const isCancellation = kind === 'cancellation';
  if (isCancellation) {
    await releaseCoupon(scope, saleId);
    await markSaleCancelled(scope, saleId);
  }
  const restocks = parts.flatMap((part) => listRestocks(branchId, part));
  if (exchangeSale) {
    // Locking the returned lots and then the new ones could deadlock with a sale of both.
    const variantIds = [...restocks, ...exchangeSale.lines].flatMap((line) => line.variantId ?? []);
    await lockLots(scope, branchId, variantIds);
  }
  await moveStock(
    scope,
    { reason: 'return', referenceId: saleId, note: reason, occurredAt: exchangeSale?.soldAt },
    restocks,
  );
  const { payments, creditPayments } = await payRefund(scope, sale, refund, {
    total,
    exchangeCredit,
  });
  const isInvoiceVoided = isCancellation && (await voidInvoice(scope, saleId));
  const creditNote = isInvoiceVoided
    ? null
    : await issueCreditNote(scope, { saleId, reason, lines: parts.map(toCreditLine) });

  const refundedAt = new Date();
  const circumstances = { branchId, registerId, userId: scope.userId, refundedAt };
  const settlement = {
    total,
    payments,
    exchangeCredit,
    creditPayments,
    exchangeSaleId: exchangeSale?.id,
    creditNoteId: creditNote?.id,
  };
  await Promise.all([
    scope.insert('refunds', [
      { id, saleId, originSaleId: sale.origin.id, kind, reason, ...circumstances, ...settlement },
    ]),
    scope.insert('refund_lines', lines),
    recordAudit(scope, [
      {
        action: 'update',
        entity: 'sale',
        entityId: saleId,
        branchId,
        label: `${REFUND_KIND_LABELS[kind]} de la venta ${formatSaleCode(saleId)}`,
        before: { status: sale.status },
        after: {
          status: isCancellation ? 'cancelled' : sale.status,
          amount: total,
          payments,
          note: reason,
        },
      },
    ]),
  ]);
  await postNoteEntries(scope, saleId);
  scope.publish('sales', branchId);
  scope.publish('sales', sale.branchId);
  scope.publish('sales', sale.origin.branchId);
  return {
    total,
    payments,
    creditPayments,
    restocks,
    customerId: sale.customerId,
    refundedAt,
    creditNote,
  };
}
