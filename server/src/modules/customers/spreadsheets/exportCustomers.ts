import { chunk } from 'es-toolkit';
import { CUSTOMER_FILE_HEADERS } from '@persiana/domain/customers/spreadsheetFields';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { buildCsvFile, formatCsvRows, type CsvCell } from '@persiana/domain/text/csv';
import { formatDate, getBusinessDate, type IsoDate } from '@persiana/domain/time';
import { buildAnyId } from '../../../db/preparedStatements';
import { readAhead } from '../../../db/readAhead';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import type { CustomerRow } from './planCustomerImport';

const CUSTOMERS_PER_QUERY = 2000;

interface ExportedCustomer extends Omit<CustomerRow, 'id' | 'priceListId'> {
  priceListName: string | null;
  dueDate: IsoDate | null;
}

function toCells(customer: ExportedCustomer): CsvCell[] {
  return [
    customer.name,
    customer.cuit && formatCuit(customer.cuit),
    customer.dni,
    VAT_CONDITION_LABELS[customer.vatCondition],
    customer.email,
    customer.phone,
    customer.address,
    customer.tags.join(', '),
    customer.notes,
    customer.hasOptedIn ? 'Sí' : 'No',
    { money: customer.creditLimit },
    customer.paymentTermDays,
    customer.priceListName,
    { money: customer.balance },
    customer.dueDate && formatDate(customer.dueDate),
  ];
}

async function* readCustomerBatches(context: RequestContext) {
  const rows = await context.query<{ id: string }>(sql`
    SELECT id FROM customers WHERE business_id = ${context.businessId} AND NOT is_archived
    ORDER BY name_key, id`);
  for (const batch of chunk(rows, CUSTOMERS_PER_QUERY)) {
    yield await context.query<ExportedCustomer>(sql`
      SELECT name, cuit, dni, vat_condition, email, phone, address, tags, notes, has_opted_in,
        credit_limit, payment_term_days, balance,
        (SELECT min(due_date) FROM open_charges WHERE customer_id = c.id) AS due_date,
        (SELECT name FROM price_lists WHERE id = c.price_list_id AND NOT is_archived) AS price_list_name
      FROM customers c WHERE id = ${buildAnyId(batch.map(({ id }) => id))} ORDER BY name_key, id`);
  }
}

export async function exportCustomers(context: RequestContext) {
  const file = buildCsvFile(`clientes-${getBusinessDate()}`, [CUSTOMER_FILE_HEADERS]);
  for await (const customers of readAhead(readCustomerBatches(context))) {
    file.content += formatCsvRows(customers.map(toCells));
  }
  return file;
}
