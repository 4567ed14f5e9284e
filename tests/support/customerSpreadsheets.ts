import { readCustomerTable } from '@persiana/domain/customers/spreadsheetFields';
import { readWorkbook } from '@persiana/domain/spreadsheets/readWorkbook';
import { readCustomers } from '../../src/services/customers/readCustomers';

/** Reads the text of a CSV file as the import screen does. */
export function readCustomerRows(csvText) {
  return readCustomers(readCustomerTable(readWorkbook(Buffer.from(csvText))));
}
