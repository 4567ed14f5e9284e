import { randomInt } from 'node:crypto';
import { addDays, formatISO, parseISO } from 'date-fns';
import type {
  Authorization,
  AuthorizationResult,
  FiscalDocument,
  FiscalSeries,
  TaxAuthority,
} from '@persiana/server/integrations/taxAuthority';
import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

const CAE_VALIDITY_DAYS = 10;

type AuthorizedDocument = Authorization & { document: FiscalDocument };

function getSeriesKey({ sellerCuit, posNumber, typeCode }: FiscalSeries): string {
  return `${sellerCuit}/${posNumber}/${typeCode}/`;
}

function getDocumentKey(key: FiscalSeries & { number: number }): string {
  return getSeriesKey(key) + String(key.number).padStart(8, '0');
}

export function createTaxAuthorityStandIn(
  control: StandInSwitch,
  store: RecordStore<AuthorizedDocument>,
): TaxAuthority {
  async function getLastNumber(series: FiscalSeries): Promise<number> {
    return (await store.getLast(getSeriesKey(series)))?.document.number ?? 0;
  }

  async function authorizeInvoice(document: FiscalDocument): Promise<AuthorizationResult> {
    if (document.total !== document.net + document.vat + document.exempt) {
      const message = 'El importe total no es la suma del neto, el IVA y el exento.';
      return { status: 'rejected', code: 10048, message };
    }
    const dueDate = addDays(parseISO(document.date), CAE_VALIDITY_DAYS);
    const authorization = {
      cae: String(randomInt(70_000_000_000_000, 80_000_000_000_000)),
      caeDueDate: formatISO(dueDate, { representation: 'date' }),
    };
    const isNext = document.number === (await getLastNumber(document)) + 1;
    if (
      !isNext ||
      !(await store.insert(getDocumentKey(document), { ...authorization, document }))
    ) {
      const message = 'El número del comprobante no es el próximo a autorizar.';
      return { status: 'rejected', code: 10016, message };
    }
    return { status: 'authorized', ...authorization };
  }

  return {
    authorizeInvoice: (document) => control.runCommand(() => authorizeInvoice(document)),
    getLastNumber: (series) => control.runQuery(() => getLastNumber(series)),
    consultDocument: (key) => control.runQuery(() => store.get(getDocumentKey(key))),
  };
}
