/** Turns the rows of a spreadsheet into customers, under the same schemas as the customer form. */
import { compact } from 'es-toolkit';
import type { z } from 'zod';
import { importedCustomerSchema, type ImportedCustomer } from '@persiana/contracts/customerImport';
import { createCustomerIndex } from '@persiana/domain/customers/customerIndex';
import { parseTags } from '@persiana/domain/customers/parseTags';
import { CUSTOMER_FIELDS, type CustomerField } from '@persiana/domain/customers/spreadsheetFields';
import { MONEY_SCALE } from '@persiana/domain/numbers/money';
import { isBlankCell } from '@persiana/domain/spreadsheets/cells';
import {
  describeRow,
  quoteValue,
  RowError,
  shortenText,
  type RowIssue,
} from '@persiana/domain/spreadsheets/rowIssues';
import { createRecord, type Table, type TableRecord } from '@persiana/domain/spreadsheets/table';
import { normalizeCuit } from '@persiana/domain/tax/cuit';
import type { BuyerVatCondition } from '@persiana/domain/tax/vatCondition';
import { normalizeText } from '@persiana/domain/text/search';
import { parseDate, shiftDate } from '@persiana/domain/time';

export interface CustomerReading {
  customers: ImportedCustomer[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

type CustomerRecord = TableRecord<CustomerField>;

const { shape } = importedCustomerSchema;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DNI_LENGTH = 8;

const VAT_CONDITION_SPELLINGS: [RegExp, BuyerVatCondition][] = [
  [/final|^c\.? ?f\.?$/, 'FinalConsumer'],
  [/monot|^mt$/, 'Monotributo'],
  [/exent|^ex$/, 'Exento'],
  [/^(?!.*\bno\b).*insc|^r\.? ?i\.?$/, 'RI'],
];
const CONSENT_SPELLINGS: [RegExp, boolean][] = [
  [/^(si|s|yes|true|verdadero|1|x|acepta)$/, true],
  [/^(no|n|false|falso|0|no acepta)$/, false],
];

function matchSpelling<Value>(spellings: [RegExp, Value][], text: string): Value | string {
  return spellings.find(([pattern]) => pattern.test(normalizeText(text)))?.[1] ?? text;
}

/** A workbook stores a date as the number of days since its epoch. */
function parseDateCell(text: string): string {
  const dayCount = /^(\d{5})(\.\d+)?$/.exec(text)?.[1];
  return dayCount ? shiftDate(SPREADSHEET_EPOCH, Number(dayCount)) : (parseDate(text) ?? text);
}

function readName(record: CustomerRecord): string {
  const parts = [record.getText('name'), record.getText('lastName')];
  const name = parts.filter((part) => !isBlankCell(part)).join(' ');
  if (!name) throw new RowError('Falta el nombre.');
  if (/^(sub)?total(es)?( general)?:?$/i.test(name)) throw new RowError('Es una fila de totales.');
  if (!shape.name.safeParse(name).success) throw new RowError('El nombre es demasiado largo.');
  return name;
}

/** A debt is never dropped with a mere warning: an unreadable balance skips its row. */
function readBalance(record: CustomerRecord): number | null {
  if (isBlankCell(record.getCell('balance'))) return null;
  const result = shape.balance.safeParse(record.getNumber('balance', MONEY_SCALE) ?? NaN);
  if (result.success) return result.data;
  throw new RowError(`El saldo ${quoteValue(record.getText('balance'))} no es un importe válido.`);
}

function readCustomer(
  record: CustomerRecord,
  addWarning: (reason: string) => void,
): ImportedCustomer {
  function readCell<Value>(
    field: CustomerField,
    schema: z.ZodType<Value>,
    value: unknown = record.getText(field),
  ) {
    if (isBlankCell(record.getCell(field))) return null;
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const label = CUSTOMER_FIELDS.find((definition) => definition.field === field)?.label;
    addWarning(
      `${label}: ${quoteValue(record.getText(field))} no es válido. Se importa sin ese dato.`,
    );
    return null;
  }

  const name = readName(record);
  const balance = readBalance(record);
  // One column often holds both kinds of number, so the length tells them apart.
  const identityFields = (['cuit', 'dni'] as const).filter((field) =>
    /[1-9]/.test(record.getText(field)),
  );
  const holdsCuit = (field: CustomerField) =>
    normalizeCuit(record.getText(field)).length > MAX_DNI_LENGTH;
  const cuitField = identityFields.find(holdsCuit);
  const dniField = identityFields.find((field) => !holdsCuit(field));
  const cuit = cuitField ? readCell(cuitField, shape.cuit) : null;

  const vatCondition = readCell(
    'vatCondition',
    shape.vatCondition,
    matchSpelling(VAT_CONDITION_SPELLINGS, record.getText('vatCondition')),
  );
  const lacksCuit = vatCondition !== null && vatCondition !== 'FinalConsumer' && cuit === null;
  if (lacksCuit)
    addWarning('La condición de IVA necesita un CUIT válido. Se importa sin ese dato.');

  return {
    row: record.rowNumber,
    name,
    balance,
    cuit,
    dni: dniField ? readCell(dniField, shape.dni) : null,
    vatCondition: lacksCuit ? null : vatCondition,
    email: readCell('email', shape.email),
    phone: readCell('phone', shape.phone),
    address: readCell('address', shape.address),
    notes: readCell('notes', shape.notes),
    tags: readCell('tags', shape.tags, parseTags(record.getText('tags'))),
    hasOptedIn: readCell(
      'hasOptedIn',
      shape.hasOptedIn,
      matchSpelling(CONSENT_SPELLINGS, record.getText('hasOptedIn')),
    ),
    creditLimit: readCell(
      'creditLimit',
      shape.creditLimit,
      record.getNumber('creditLimit', MONEY_SCALE) ?? NaN,
    ),
    paymentTermDays: readCell(
      'paymentTermDays',
      shape.paymentTermDays,
      Number(record.getText('paymentTermDays').replace(/d[ií]as?/i, '')),
    ),
    priceListName: readCell('priceListName', shape.priceListName),
    dueDate: readCell('dueDate', shape.dueDate, parseDateCell(record.getText('dueDate'))),
  };
}

export function readCustomers(table: Table<CustomerField>): CustomerReading {
  const reading: CustomerReading = { customers: [], errors: [], warnings: [] };
  const index = createCustomerIndex<ImportedCustomer>();
  for (const row of table.rows.filter(({ cells }) => compact(cells).length > 0)) {
    const record = createRecord(table, row);
    const name = shortenText(record.getText('name')) || describeRow(row);
    const issue = { row: row.rowNumber, name };
    const warnings: RowIssue[] = [];
    try {
      const customer = readCustomer(record, (reason) => warnings.push({ ...issue, reason }));
      const earlier = index.find(customer);
      if (earlier) throw new RowError(`Repite al cliente de la fila ${earlier.row}.`);
      index.add(customer);
      reading.customers.push(customer);
      reading.warnings.push(...warnings);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reading.errors.push({ ...issue, reason: error.message });
    }
  }
  return reading;
}
