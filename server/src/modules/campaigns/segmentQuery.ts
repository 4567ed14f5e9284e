import { subDays } from 'date-fns';
import type { SegmentRules } from '@persiana/contracts/campaigns';
import type { BalanceCondition } from '@persiana/domain/campaigns/campaign';
import { getBusinessDate } from '@persiana/domain/time';
import { buildFilter, empty, sql, type Sql } from '../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../http/context';

/** Whether the customer `c` may be sent a campaign. */
export const IS_REACHABLE = sql`(c.has_opted_in AND c.email IS NOT NULL AND NOT c.is_archived)`;

/** Rules that name a branch belong to the users of that branch. */
export function assertRulesAccess(context: RequestContext, rules: SegmentRules): void {
  if (rules.branch) assertBranchAccess(context, rules.branch.id);
}

/** The same condition, for a table with a `rules` column. */
export function buildRulesAccessFilter({ branchIds }: RequestContext): Sql {
  return sql`AND coalesce(rules #>> '{branch,id}' = ANY (${branchIds}::text[]), true)`;
}

function buildBalanceFilter(condition: BalanceCondition | null): Sql {
  switch (condition) {
    case null:
      return empty;
    case 'owes':
      return sql`AND c.balance > 0`;
    case 'overdue':
      return sql`AND EXISTS (
        SELECT 1 FROM open_charges WHERE customer_id = c.id AND due_date < ${getBusinessDate()})`;
    case 'settled':
      return sql`AND c.balance <= 0`;
    case 'inFavor':
      return sql`AND c.balance < 0`;
  }
}

function buildHasBoughtCondition(isCountedSale: Sql, productCondition: Sql): Sql {
  return sql`EXISTS (
    SELECT 1 FROM sales s JOIN sale_lines l ON l.sale_id = s.id
      JOIN variants v ON v.id = l.variant_id JOIN products p ON p.id = v.product_id
    WHERE s.customer_id = c.id AND ${isCountedSale} AND ${productCondition})`;
}

/** `FROM … WHERE …` for the customers `c` who meet `rules`. Only the user's branches' sales count. */
export function buildSegmentSource(context: RequestContext, rules: SegmentRules): Sql {
  assertRulesAccess(context, rules);
  const {
    purchasedWithinDays,
    inactiveForDays,
    minSpent,
    maxSpent,
    product,
    category,
    branch,
    tag,
  } = rules;
  const branchIds = branch ? [branch.id] : context.branchIds;
  const isCountedSale = sql`s.status = 'paid' AND s.branch_id = ANY (${branchIds})`;
  const activeSince = purchasedWithinDays && subDays(new Date(), purchasedWithinDays);
  const inactiveSince = inactiveForDays && subDays(new Date(), inactiveForDays);

  // PostgreSQL drops either outer join when no rule reads its columns.
  return sql`
    FROM customers c LEFT JOIN (
      SELECT s.customer_id, max(s.sold_at) AS last_sold_at,
        sum(s.total - coalesce(r.total, 0)) AS spent
      FROM sales s LEFT JOIN (
        SELECT sale_id, sum(total) AS total FROM refunds
        WHERE business_id = ${context.businessId} GROUP BY sale_id
      ) r ON r.sale_id = s.id
      WHERE s.customer_id IS NOT NULL AND ${isCountedSale}
      GROUP BY s.customer_id
    ) purchases ON purchases.customer_id = c.id
    WHERE c.business_id = ${context.businessId} AND NOT c.is_archived
      ${buildFilter(branch, sql`purchases.last_sold_at IS NOT NULL`)}
      ${buildFilter(activeSince, sql`purchases.last_sold_at >= ${activeSince}`)}
      ${buildFilter(inactiveSince, sql`purchases.last_sold_at < ${inactiveSince}`)}
      ${buildFilter(minSpent, sql`coalesce(purchases.spent, 0) >= ${minSpent}`)}
      ${buildFilter(maxSpent, sql`coalesce(purchases.spent, 0) <= ${maxSpent}`)}
      ${buildFilter(product, buildHasBoughtCondition(isCountedSale, sql`p.id = ${product?.id}`))}
      ${buildFilter(category, buildHasBoughtCondition(isCountedSale, sql`p.category_id = ${category?.id}`))}
      ${buildFilter(tag, sql`${tag} = ANY (c.tags)`)}
      ${buildBalanceFilter(rules.balance)}`;
}
