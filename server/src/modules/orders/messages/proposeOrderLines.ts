import { pick, takeRightWhile, uniq } from 'es-toolkit';
import type { LineProposal } from '@persiana/contracts/orders';
import type { Unit } from '@persiana/domain/catalog/units';
import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import {
  convertToMasculine,
  parseMessage,
  type MessageItem,
} from '@persiana/domain/orders/parseMessage';
import { MIN_PREFIX_LENGTH, rankCandidates } from '@persiana/domain/orders/rankCandidates';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import { buildAvailableSql } from '../../stock';
import { OrderEvent } from '../models';
import { getPermittedOrder } from '../orderAccess';

const MAX_TERM_COUNT = 12;
const MAX_PRODUCT_COUNT = 60;

interface VariantRow {
  variantId: string;
  productId: string;
  name: string;
  brand: string | null;
  attrs: VariantAttributes;
  unit: Unit;
  unitPrice: number;
  available: number;
}

/** The variants of the products that share the most words with the item, best first. */
async function findCandidates(
  scope: Scope,
  branchId: string,
  item: MessageItem,
  previousProductId: string | null,
) {
  const queries = uniq(item.terms)
    .slice(0, MAX_TERM_COUNT)
    .map((term) =>
      term.length < MIN_PREFIX_LENGTH ? term : `${term}:* | ${convertToMasculine(term)}`,
    );
  const rows = await scope.query<VariantRow>(sql`
    SELECT v.id AS variant_id, v.product_id, p.name, b.name AS brand, v.attrs, p.unit,
      v.price AS unit_price,
      ${buildAvailableSql(sql`${branchId}::uuid`, sql`v.id`)} AS available
    FROM (
      SELECT id, name, unit, brand_id FROM products
      WHERE business_id = ${scope.businessId} AND NOT is_archived
        AND search_vector(search_text) @@ ${queries.join(' | ')}::tsquery
      ORDER BY (
        SELECT count(*) FROM unnest(${queries}::text[]) term
        WHERE search_vector(search_text) @@ term::tsquery
      ) DESC, id = ${previousProductId}::uuid DESC, length(name), id
      LIMIT ${MAX_PRODUCT_COUNT}
    ) p
    JOIN variants v ON v.product_id = p.id AND NOT v.is_archived
    LEFT JOIN brands b ON b.id = p.brand_id
    ORDER BY v.id`);
  const variants = rows.map((row) => ({ ...row, name: formatVariantName(row.name, row.attrs) }));
  return rankCandidates(item, variants, previousProductId);
}

export async function proposeOrderLines(context: RequestContext, { orderId }: { orderId: string }) {
  const { branchId } = await getPermittedOrder(context, orderId);
  const where = { orderId, kind: ['message', 'linesConfirmed'] };
  const events = await OrderEvent.findAll({ where, order: ['id'] });
  const messages = takeRightWhile(events, (event) => event.kind === 'message');

  const proposals: LineProposal[] = [];
  let previousProductId: string | null = null;
  for (const item of parseMessage(messages.map((message) => message.note).join('\n'))) {
    const candidates = await findCandidates(context, branchId, item, previousProductId);
    previousProductId = candidates[0]?.productId ?? null;
    proposals.push({
      text: item.text,
      candidates: candidates.map((candidate) =>
        pick(candidate, ['variantId', 'name', 'unit', 'quantity', 'unitPrice', 'available']),
      ),
    });
  }
  return { proposals };
}
