import type { Buyer, DeliverySourceKind } from '@persiana/domain/documents/document';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import type { Scope, TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { issueNumberedDocument } from './issueNumberedDocument';
import { Document } from './models';

const NO_PRICE = { unitPrice: 0, discount: 0, surcharge: 0, total: 0, vatRate: 'exempt' } as const;

type DeliveredGoods =
  | { showsPrices: true; lines: readonly DocumentLine[] }
  | { showsPrices: false; lines: readonly Omit<DocumentLine, keyof typeof NO_PRICE>[] };

type NewDeliveryNote = DeliveredGoods & {
  source: { kind: DeliverySourceKind; id: string };
  /** Where the goods leave from. */
  branchId: string;
  /** Who receives them, with the delivery address. */
  buyer: Buyer;
  customerId?: string | null;
  saleId?: string | null;
  note?: string | null;
};

/** Orders and transfers store no SKUs, so their lines take the catalog's. */
async function attachSkus(scope: Scope, lines: readonly DocumentLine[]): Promise<DocumentLine[]> {
  const variants = await scope.query<Pick<DocumentLine, 'variantId' | 'sku'>>(sql`
    SELECT v.id AS variant_id, p.sku FROM variants v JOIN products p ON p.id = v.product_id
    WHERE v.id = ANY (${lines.map(({ variantId }) => variantId)}::uuid[])`);
  const skusByVariant = new Map(variants.map(({ variantId, sku }) => [variantId, sku]));
  return lines.map((line) => ({ sku: skusByVariant.get(line.variantId), ...line }));
}

/** Resolves with the id of the source's one delivery note, issuing it if needed. Lock the source first. */
export async function issueDeliveryNote(
  scope: TransactionScope,
  delivery: NewDeliveryNote,
): Promise<string> {
  const { businessId, transaction } = scope;
  const {
    source,
    branchId,
    buyer,
    showsPrices,
    customerId = null,
    saleId = null,
    note = null,
  } = delivery;
  const existing = await Document.findOne({
    where: { businessId, sourceId: source.id },
    transaction,
  });
  if (existing) return existing.id;

  const lines = delivery.showsPrices
    ? delivery.lines
    : delivery.lines.map((line) => ({ ...line, ...NO_PRICE }));
  return issueNumberedDocument(scope, {
    kind: 'deliveryNote',
    sourceKind: source.kind,
    sourceId: source.id,
    lines: await attachSkus(scope, lines),
    branchId,
    buyer,
    customerId,
    saleId,
    showsPrices,
    note,
  });
}
