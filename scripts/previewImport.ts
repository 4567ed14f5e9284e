/** Prints what the app's import would read from a spreadsheet. See docs/import.md. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import { toDecimalString } from '@persiana/domain/numbers/fixedPoint';
import { MONEY_SCALE } from '@persiana/domain/numbers/money';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import { readProducts } from '@persiana/domain/productImport/readProducts';
import {
  readProductTable,
  type ProductTable,
} from '@persiana/domain/productImport/readProductTable';
import { readWorkbook } from '@persiana/domain/spreadsheets/readWorkbook';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--answer QUESTION=VALUE]...';

/**
 * These questions stop no preview: leaving a stock figure out cannot give a wrong result, and with no
 * catalog to update, a file's only price is the one that its products would sell at.
 */
const DEFAULT_ANSWERS = { sizeStock: 'omit', specialPrice: 'retail' };

function assertTableIsReady({ missingFields, questions, rows }: ProductTable): void {
  const causes = missingFields.map(({ label }) => `Falta la columna de ${label.toLowerCase()}.`);
  for (const { id, text, options } of questions.filter(({ answer }) => !answer)) {
    causes.push(text, ...options.map(({ value, label }) => `  --answer ${id}=${value}  ${label}`));
  }
  if (rows.length === 0) causes.push('La planilla no tiene filas debajo de los títulos.');
  if (causes.length > 0) throw new Error(causes.join('\n'));
}

function describeProduct({ name, variants }: ImportedProduct) {
  return {
    name,
    variants: variants.map(({ attrs, barcode, price, listPrices, stock }) => ({
      attrs,
      barcode: barcode ?? null,
      price: price === undefined ? null : toDecimalString(price, MONEY_SCALE),
      listPrices:
        listPrices && mapValues(listPrices, (amount) => toDecimalString(amount, MONEY_SCALE)),
      stock: stock === undefined ? null : stock / ONE_UNIT,
    })),
  };
}

function printPreview(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);
  const answers = Object.fromEntries((values.answer ?? []).map((answer) => answer.split('=')));

  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const table = readProductTable(readWorkbook(bytes), {
    answers: { ...DEFAULT_ANSWERS, ...answers },
  });
  assertTableIsReady(table);
  for (const { id, text, answer } of table.questions) {
    if (!(id in answers)) console.warn(`${text} Se asume --answer ${id}=${answer}.`);
  }
  const { products, errors, warnings } = readProducts(table);
  for (const { row, reason } of warnings) console.warn(`Fila ${row}: ${reason}`);
  const preview = {
    products: products.map(describeProduct),
    errors: errors.map(({ row, reason }) => ({ row, reason })),
  };
  console.log(JSON.stringify(preview, null, 2));
}

try {
  printPreview();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
