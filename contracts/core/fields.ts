/** Field schemas shared by every contract, and through them by the app's forms. */
import { z } from 'zod';
import { formatMoney, MAX_AMOUNT } from '@persiana/domain/numbers/money';
import { formatQuantityValue, MAX_QUANTITY } from '@persiana/domain/numbers/quantity';
import { FULL_RATE } from '@persiana/domain/numbers/rate';
import { findCuitError, normalizeCuit } from '@persiana/domain/tax/cuit';
import './validationMessages';

export const idSchema = z.uuid('Elegí una de las opciones.').toLowerCase();

const isSupportedYear = (text: string) => text >= '1900' && text < '2200';
const YEAR_RANGE_MESSAGE = 'El año tiene que estar entre 1900 y 2199.';

export const timestampSchema = z.iso.datetime().refine(isSupportedYear, YEAR_RANGE_MESSAGE);

export const dateSchema = z.iso
  .date({ error: 'Escribí la fecha como 31/12/2027.', abort: true })
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE);

/** An amount in a reply, where sums and negative values occur. */
export const centavosSchema = z.int().describe('Centavos');

export const amountSchema = centavosSchema
  .min(0, 'El importe no puede ser negativo.')
  .max(MAX_AMOUNT, `El importe no puede superar ${formatMoney(MAX_AMOUNT)}.`);

export const positiveAmountSchema = amountSchema.min(1, 'El importe tiene que ser mayor que cero.');

/** A quantity in a reply, where sums and negative values occur. */
export const thousandthsSchema = z.int().describe('Thousandths of a unit');

export const quantitySchema = thousandthsSchema
  .min(0, 'La cantidad no puede ser negativa.')
  .max(MAX_QUANTITY, `La cantidad no puede superar ${formatQuantityValue(MAX_QUANTITY)}.`);

export const positiveQuantitySchema = quantitySchema.min(
  1,
  'La cantidad tiene que ser mayor que cero.',
);

export const rateSchema = z
  .int()
  .describe('Basis points')
  .min(0, 'El porcentaje no puede ser negativo.')
  .max(FULL_RATE, 'El porcentaje no puede superar el 100 %.');

// PostgreSQL stores neither NUL nor a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function createStorableTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'El texto tiene caracteres no válidos.');
}

export function createTextSchema(maxLength: number) {
  return createStorableTextSchema(maxLength).min(1);
}

/** Makes a text field optional: missing, null and blank all become null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

export function createOptionalTextSchema(maxLength: number) {
  return allowBlank(createStorableTextSchema(maxLength));
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(z.regexes.email, 'Escribí un correo válido, como nombre@comercio.com.ar.');

export const cuitSchema = z
  .string()
  .overwrite(normalizeCuit)
  .superRefine((cuit, context) => {
    const message = findCuitError(cuit);
    if (message) context.addIssue({ code: 'custom', message });
  });

export const searchTextSchema = createStorableTextSchema(200).optional();

/** A boolean in a query string. */
export const queryFlagSchema = z.union([z.boolean(), z.stringbool()]);

export const versionSchema = z.int32().min(0);

/** The reply of a command that has nothing to return. */
export const emptySchema = z.object({});
