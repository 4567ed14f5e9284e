import { randomInt } from 'node:crypto';
import { addDays, formatISO, parseISO } from 'date-fns';
import type { Taxpayer } from '@persiana/contracts/taxSettings';
import type {
  AuthorizationResult,
  AuthorizedDocument,
  FiscalDocument,
  FiscalSeries,
  TaxAuthority,
} from '@persiana/server/integrations/taxAuthority';
import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';
import { findBrokenRule, OUT_OF_SEQUENCE } from './taxAuthorityRules';

const CAE_VALIDITY_DAYS = 10;

/** By the first two digits of the CUIT. Any other is unknown. */
const TAXPAYERS: Record<string, Taxpayer> = {
  20: { name: 'Martín Acosta', vatCondition: 'Monotributo', address: 'Mendoza 1420, Rosario' },
  27: { name: 'Lucía Benítez', vatCondition: 'FinalConsumer', address: null },
  30: { name: 'Comercial del Litoral S.A.', vatCondition: 'RI', address: 'Córdoba 1850, Rosario' },
  33: { name: 'Fundación Río Paraná', vatCondition: 'Exento', address: 'Salta 2140, Rosario' },
};

export interface TaxAuthorityStandIn extends TaxAuthority {
  /** Refuses B for a Monotributo buyer with code 10243, as the real service does. */
  enforcesLetter: boolean;
  /** While set, every document is rejected with this. */
  rejection: { code: number; message: string } | null;
  listAuthorized(): Promise<AuthorizedDocument[]>;
  /** Approves a document with no checks, as one that an earlier system of the seller had sent. */
  recordDocument(document: FiscalDocument): Promise<AuthorizationResult>;
}

function getSeriesKey({ sellerCuit, posNumber, typeCode }: FiscalSeries): string {
  return `${sellerCuit}/${posNumber}/${typeCode}/`;
}

function getDocumentKey(key: FiscalSeries & { number: number }): string {
  return getSeriesKey(key) + String(key.number).padStart(8, '0');
}

export function createTaxAuthorityStandIn(
  control: StandInSwitch,
  store: RecordStore<AuthorizedDocument>,
): TaxAuthorityStandIn {
  async function findRejection(document: FiscalDocument) {
    const { sellerCuit, relatedInvoice } = document;
    const previous = await store.getLast(getSeriesKey(document));
    const invoice =
      relatedInvoice && (await store.get(getDocumentKey({ sellerCuit, ...relatedInvoice })));
    return findBrokenRule({
      document,
      previous: previous?.document ?? null,
      isRelatedInvoiceAuthorized: invoice !== null,
      enforcesLetter: standIn.enforcesLetter,
    });
  }

  async function authorizeInvoice(document: FiscalDocument): Promise<AuthorizationResult> {
    const rejection = standIn.rejection ?? (await findRejection(document));
    if (rejection) return { status: 'rejected', code: rejection.code, message: rejection.message };
    return recordDocument(document);
  }

  async function recordDocument(document: FiscalDocument): Promise<AuthorizationResult> {
    const dueDate = addDays(parseISO(document.date), CAE_VALIDITY_DAYS);
    const authorization = {
      cae: String(randomInt(70_000_000_000_000, 80_000_000_000_000)),
      caeDueDate: formatISO(dueDate, { representation: 'date' }),
    };
    const isFirst = await store.insert(getDocumentKey(document), { ...authorization, document });
    return isFirst
      ? { status: 'authorized', ...authorization }
      : { status: 'rejected', ...OUT_OF_SEQUENCE };
  }

  const standIn: TaxAuthorityStandIn = {
    enforcesLetter: false,
    rejection: null,
    listAuthorized: store.list,
    recordDocument,
    authorizeInvoice: (document) => control.runCommand(() => authorizeInvoice(document)),
    getLastNumber: (series) =>
      control.runQuery(
        async () => (await store.getLast(getSeriesKey(series)))?.document.number ?? 0,
      ),
    consultDocument: (key) => control.runQuery(() => store.get(getDocumentKey(key))),
    lookupTaxId: (cuit) => control.runQuery(() => TAXPAYERS[cuit.slice(0, 2)] ?? null),
  };
  return standIn;
}
