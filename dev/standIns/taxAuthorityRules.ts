/** The authority's checks. They use none of the product's functions, so they can find its mistakes. */
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sum, sumBy, uniqBy } from 'es-toolkit';
import type { FiscalDocument } from '@persiana/server/integrations/taxAuthority';

const INVOICE_A = 1;
const INVOICE_B = 6;
const INVOICE_C = 11;
const CUIT = 80;
const CUIL = 86;
const DNI = 96;
const UNIDENTIFIED = 99;
const BUYER_CONDITIONS = [1, 4, 5, 6];
const BUYER_CONDITIONS_FOR_A = [1, 6];
const PER_MILLE_BY_RATE_CODE: Record<number, number> = {
  3: 0,
  9: 25,
  8: 50,
  4: 105,
  5: 210,
  6: 270,
};
const IDENTIFICATION_THRESHOLD = 1_000_000_000;
const MAX_DATE_DISTANCE_DAYS = 5;
const CHECK_DIGIT_BY_REMAINDER = '09987654321';

const argentineDate = new Intl.DateTimeFormat('en-CA', {
  timeZone: 'America/Argentina/Buenos_Aires',
});

export interface Submission {
  document: FiscalDocument;
  /** The last authorized document of the series. */
  previous: FiscalDocument | null;
  isRelatedInvoiceAuthorized: boolean;
  /** RG 5003: B is refused for an RI or Monotributo buyer. */
  enforcesLetter: boolean;
}

interface Rule {
  code: number;
  message: string;
  isMet(document: FiscalDocument, submission: Submission): boolean;
}

export const OUT_OF_SEQUENCE = {
  code: 10016,
  message: 'El número o la fecha del comprobante no se corresponde con el próximo a autorizar.',
};

/** An invoice's code is followed by those of its debit note and its credit note. */
function getInvoiceTypeCode({ typeCode }: FiscalDocument): number | undefined {
  return [INVOICE_A, INVOICE_B, INVOICE_C].find((code) => typeCode >= code && typeCode <= code + 2);
}

function isValidCuit(cuit: string): boolean {
  const weightedSum = sum(
    [5, 4, 3, 2, 7, 6, 5, 4, 3, 2].map((weight, index) => weight * Number(cuit[index])),
  );
  const checkDigit = CHECK_DIGIT_BY_REMAINDER[weightedSum % 11];
  return /^(20|23|24|27|30|33|34|50|51|55)\d{9}$/.test(cuit) && cuit[10] === checkDigit;
}

function hasValidBuyerDocument({ buyer: { documentTypeCode, documentNumber } }: FiscalDocument) {
  if (documentTypeCode === CUIT || documentTypeCode === CUIL) return isValidCuit(documentNumber);
  if (documentTypeCode === DNI) return /^\d{6,8}$/.test(documentNumber);
  return documentTypeCode === UNIDENTIFIED && documentNumber === '0';
}

function hasWholeAmounts({ total, net, vat, exempt, vatRows }: FiscalDocument): boolean {
  const amounts = [total, net, vat, exempt, ...vatRows.flatMap((row) => [row.net, row.vat])];
  return amounts.every((amount) => Number.isInteger(amount) && amount >= 0);
}

function isInSequence({ number, date }: FiscalDocument, { previous }: Submission): boolean {
  const distance = differenceInCalendarDays(
    parseISO(date),
    parseISO(argentineDate.format(new Date())),
  );
  return (
    number === (previous?.number ?? 0) + 1 &&
    date >= (previous?.date ?? '') &&
    Math.abs(distance) <= MAX_DATE_DISTANCE_DAYS
  );
}

const RULES: Rule[] = [
  {
    code: 600,
    message: 'El CUIT del emisor no es válido.',
    isMet: ({ sellerCuit }) => isValidCuit(sellerCuit),
  },
  {
    code: 10007,
    message: 'El tipo de comprobante no es válido.',
    isMet: (document) => getInvoiceTypeCode(document) !== undefined,
  },
  { code: 10015, message: 'El documento del receptor no es válido.', isMet: hasValidBuyerDocument },
  {
    code: 10013,
    message: 'Un comprobante A tiene que informar el CUIT del receptor.',
    isMet: (document) =>
      getInvoiceTypeCode(document) !== INVOICE_A || document.buyer.documentTypeCode === CUIT,
  },
  {
    code: 10015,
    message: 'Por el importe del comprobante, hay que identificar al receptor.',
    isMet: ({ buyer, total }) =>
      buyer.documentTypeCode !== UNIDENTIFIED || total < IDENTIFICATION_THRESHOLD,
  },
  {
    code: 10242,
    message: 'La condición frente al IVA del receptor no es válida.',
    isMet: ({ buyer }) => BUYER_CONDITIONS.includes(buyer.vatConditionCode),
  },
  {
    code: 10243,
    message: 'La condición frente al IVA del receptor no es válida para la clase de comprobante.',
    isMet(document, { enforcesLetter }) {
      const takesA = BUYER_CONDITIONS_FOR_A.includes(document.buyer.vatConditionCode);
      return !enforcesLetter || getInvoiceTypeCode(document) !== (takesA ? INVOICE_B : INVOICE_A);
    },
  },
  {
    code: 10065,
    message: 'Los importes llevan dos decimales y no pueden ser negativos.',
    isMet: hasWholeAmounts,
  },
  {
    code: 10048,
    message: 'El importe total no es la suma del neto, el IVA y el exento.',
    isMet: ({ total, net, vat, exempt }) => total === net + vat + exempt,
  },
  {
    code: 10071,
    message: 'Un comprobante C no informa IVA ni importe exento.',
    isMet: (document) =>
      getInvoiceTypeCode(document) !== INVOICE_C ||
      (document.vatRows.length === 0 && document.net === document.total),
  },
  {
    code: 10019,
    message:
      'Cada alícuota de IVA tiene que ser válida, tener base imponible y figurar una sola vez.',
    isMet: ({ vatRows }) =>
      vatRows.every((row) => row.rateCode in PER_MILLE_BY_RATE_CODE && row.net > 0) &&
      uniqBy(vatRows, (row) => row.rateCode).length === vatRows.length,
  },
  {
    code: 10061,
    message: 'El neto no es la suma de las bases imponibles.',
    isMet: (document) =>
      getInvoiceTypeCode(document) === INVOICE_C ||
      document.net === sumBy(document.vatRows, (row) => row.net),
  },
  {
    code: 10023,
    message: 'El IVA no es la suma de los importes de las alícuotas.',
    isMet: ({ vat, vatRows }) => vat === sumBy(vatRows, (row) => row.vat),
  },
  {
    code: 10051,
    message: 'El importe de una alícuota no se corresponde con su base imponible.',
    isMet: ({ vatRows }) =>
      vatRows.every(
        ({ rateCode, net, vat }) =>
          Math.abs(net * (PER_MILLE_BY_RATE_CODE[rateCode] ?? 0) - vat * 1000) <= 1000,
      ),
  },
  {
    code: 10197,
    message: 'Una nota tiene que informar una factura autorizada de su misma letra.',
    isMet: (document, { isRelatedInvoiceAuthorized }) =>
      document.typeCode === getInvoiceTypeCode(document) ||
      (isRelatedInvoiceAuthorized &&
        document.relatedInvoice?.typeCode === getInvoiceTypeCode(document)),
  },
  { ...OUT_OF_SEQUENCE, isMet: isInSequence },
];

export function findBrokenRule(submission: Submission): Rule | undefined {
  return RULES.find((rule) => !rule.isMet(submission.document, submission));
}
