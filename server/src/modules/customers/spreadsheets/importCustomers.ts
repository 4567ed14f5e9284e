import { compact, sumBy } from 'es-toolkit';
import type { ImportedCustomer } from '@persiana/contracts/customerImport';
import { buildInsert, raw, sql } from '../../../db/sql';
import type { CommandContext } from '../../../http/context';
import { recordAudit } from '../../audit';
import { buildAnyProfileOf } from '../buildAnyMatchingCustomer';
import { buildLookupColumns } from '../customerRows';
import { lockBusinessResource } from '../lockBusinessResource';
import { listUnsubscribedEmails } from '../unsubscribeCustomer';
import { planCustomerImport, type CustomerRow, type StoredCustomer } from './planCustomerImport';

const IMPORTED_COLUMNS = [
  'name',
  'cuit',
  'dni',
  'vat_condition',
  'address',
  'email',
  'phone',
  'has_opted_in',
  'tags',
  'notes',
  'credit_limit',
  'payment_term_days',
  'price_list_id',
  'balance',
];
const ASSIGNMENTS = [...IMPORTED_COLUMNS, 'name_key', 'dni_key', 'phone_key', 'search_text']
  .map((column) => `${column} = excluded.${column}`)
  .join(', ');

async function lockCandidates(context: CommandContext, rows: ImportedCustomer[]) {
  const keys = rows.map(buildLookupColumns);
  const locked = await context.query<{ id: string }>(sql`
    SELECT id FROM customers
    WHERE business_id = ${context.businessId} AND (NOT is_archived OR merged_into_id IS NOT NULL)
      AND (cuit = ANY (${compact(rows.map(({ cuit }) => cuit))})
        OR dni_key = ANY (${compact(keys.map(({ dniKey }) => dniKey))})
        OR name_key = ANY (${keys.map(({ nameKey }) => nameKey)}))
    ORDER BY id FOR NO KEY UPDATE`);
  // A second statement, whose snapshot includes the entries of any sale that the lock waited for.
  return context.query<StoredCustomer>(sql`
    SELECT id, ${raw(IMPORTED_COLUMNS.join(', '))}, unsubscribed_at IS NOT NULL AS has_unsubscribed,
      EXISTS (SELECT FROM account_entries WHERE customer_id = ${buildAnyProfileOf(sql`c.id`)}) AS has_entries,
      (SELECT name FROM customers WHERE id = c.merged_into_id) AS survivor_name
    FROM customers c WHERE id = ANY (${locked.map(({ id }) => id)}) ORDER BY id`);
}

async function upsertCustomers(context: CommandContext, customers: CustomerRow[]): Promise<void> {
  if (customers.length === 0) return;
  const rows = customers.map((customer) => ({ ...customer, ...buildLookupColumns(customer) }));
  await context.execute(sql`
    ${buildInsert('customers', context.businessId, rows)}
    ON CONFLICT (id) DO UPDATE SET ${raw(ASSIGNMENTS)}, version = customers.version + 1`);
}

export async function importCustomers(
  context: CommandContext,
  { customers }: { customers: ImportedCustomer[] },
) {
  await lockBusinessResource(context, 'customerMatching');
  const candidates = await lockCandidates(context, customers);
  const emails = customers.map(({ email }) => email);
  const unsubscribedEmails = await listUnsubscribedEmails(context, emails);
  const priceLists = await context.query<{ id: string; name: string }>(sql`
    SELECT id, name FROM price_lists WHERE business_id = ${context.businessId} AND NOT is_archived`);
  const plan = planCustomerImport(customers, { candidates, unsubscribedEmails, priceLists });
  const { created, updated, openings, warnings } = plan;
  const cause = { reason: 'opening', userId: context.userId, occurredAt: new Date() };

  await upsertCustomers(context, [...created, ...updated]);
  await Promise.all([
    context.insert(
      'account_entries',
      openings.map((opening) => ({ ...opening, ...cause, balance: opening.amount })),
    ),
    context.insert(
      'open_charges',
      openings.filter(({ amount }) => amount > 0),
    ),
    recordAudit(context, plan.auditEvents),
  ]);
  context.publish('customers');
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: customers.length - created.length - updated.length,
    postedBalance: sumBy(openings, ({ amount }) => amount),
    warnings,
  };
}
