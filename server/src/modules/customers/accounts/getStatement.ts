import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { StatementEntry } from '@persiana/domain/accounts/renderStatement';
import type { Centavos } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { getDateInterval } from '@persiana/domain/time';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { getCustomer } from '../getCustomer';
import { ENTRY_DOCUMENT } from './entrySql';

const MAX_STATEMENT_ENTRIES = 2000;

export async function getStatement(
  scope: Scope,
  { customerId, from, to }: ParsedInputOf<typeof accountsApi.getStatement>,
) {
  const customer = await getCustomer(scope, customerId);
  const { start, end } = getDateInterval(from, to);
  const [earlier] = await scope.query<{ total: Centavos | null }>(sql`
    SELECT sum(amount) AS total FROM account_entries
    WHERE customer_id = ${customer.id} AND occurred_at < ${start}`);
  const openingBalance = earlier?.total ?? 0;

  // In date order, where an offline sale can precede entries that were posted before it.
  const entries = await scope.query<StatementEntry>(sql`
    SELECT id, reason, amount, due_date, note, occurred_at, ${ENTRY_DOCUMENT} AS document,
      ${openingBalance}::bigint + sum(amount) OVER (ORDER BY occurred_at, sequence) AS balance
    FROM account_entries e
    WHERE customer_id = ${customer.id} AND occurred_at >= ${start} AND occurred_at < ${end}
    ORDER BY occurred_at, sequence LIMIT ${MAX_STATEMENT_ENTRIES + 1}`);
  if (entries.length > MAX_STATEMENT_ENTRIES) {
    throw new RuleViolation(
      'statement_too_long',
      'Hay demasiados movimientos. Elegí un período más corto.',
    );
  }
  const closingBalance = entries.at(-1)?.balance ?? openingBalance;
  return { customer, from, to, openingBalance, entries, closingBalance };
}
