import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { customersApi, DuplicateCustomer } from '@persiana/contracts/customers';
import { normalizeDni } from '@persiana/domain/customers/identifiers';
import { normalizeCuit } from '@persiana/domain/tax/cuit';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildLookupColumns, SUMMARY_COLUMNS } from './customerRows';

/** The input is a form in progress, so its identifiers are normalized but not validated. */
export async function listDuplicateCustomers(
  context: RequestContext,
  input: ParsedInputOf<typeof customersApi.listDuplicateCustomers>,
) {
  const cuit = input.cuit && normalizeCuit(input.cuit);
  const dni = input.dni && normalizeDni(input.dni);
  const email = input.email && input.email.toLowerCase();
  const { nameKey, dniKey, phoneKey } = buildLookupColumns({
    ...input,
    name: input.name ?? '',
    cuit,
    dni,
  });
  const items = await context.query<DuplicateCustomer>(sql`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS},
        CASE WHEN cuit = ${cuit} THEN 'cuit' WHEN dni_key = ${dniKey} THEN 'dni'
          WHEN email = ${email} THEN 'email' WHEN phone_key = ${phoneKey} THEN 'phone'
          ELSE 'name' END AS matched_field
      FROM customers
      WHERE business_id = ${context.businessId} AND NOT is_archived
        AND (cuit = ${cuit} OR dni_key = ${dniKey} OR email = ${email} OR phone_key = ${phoneKey}
          OR name_key = ${nameKey || null})
    ) matches
    ORDER BY matched_field = 'name', id LIMIT 3`);
  return { items };
}
