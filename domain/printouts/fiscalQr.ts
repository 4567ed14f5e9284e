import { create as createQrCode } from 'qrcode';
import {
  DOCUMENT_TYPE_CODES,
  getBuyerIdentification,
  type FiscalDocumentKind,
} from '../documents/authorityCodes';
import type { Buyer } from '../documents/document';
import { toDecimalString } from '../numbers/fixedPoint';
import { MONEY_SCALE, type Centavos } from '../numbers/money';
import type { InvoiceLetter } from '../tax/invoiceLetter';
import { html, type SafeHtml } from '../text/html';
import type { IsoDate } from '../time';

const QR_BASE_URL = 'https://www.arca.gob.ar/fe/qr/?p=';
const QUIET_ZONE_MODULES = 4;

interface AuthorizedDocument {
  kind: FiscalDocumentKind;
  letter: InvoiceLetter;
  posNumber: number;
  number: number;
  issueDate: IsoDate;
  sellerCuit: string;
  buyer: Buyer;
  total: Centavos;
  cae: string;
}

/** The address that the authority requires in the QR of every authorized document. */
export function buildFiscalQrUrl(document: AuthorizedDocument): string {
  const identification = getBuyerIdentification(document.buyer);
  const payload = {
    ver: 1,
    fecha: document.issueDate,
    cuit: Number(document.sellerCuit),
    ptoVta: document.posNumber,
    tipoCmp: DOCUMENT_TYPE_CODES[document.kind][document.letter],
    nroCmp: document.number,
    importe: Number(toDecimalString(document.total, MONEY_SCALE)),
    moneda: 'PES',
    ctz: 1,
    tipoDocRec: identification.typeCode,
    nroDocRec: Number(identification.number),
    tipoCodAut: 'E',
    codAut: Number(document.cae),
  };
  return QR_BASE_URL + btoa(JSON.stringify(payload));
}

/** The library's own SVG renderer is asynchronous, and printouts are rendered synchronously. */
export function renderQrSvg(text: string): SafeHtml {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'L' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const side = size + 2 * QUIET_ZONE_MODULES;
  const viewBox = `${-QUIET_ZONE_MODULES} ${-QUIET_ZONE_MODULES} ${side} ${side}`;
  return html`<svg class="qr" role="img" aria-label="Código QR" viewBox="${viewBox}">
    <path d="${path}" />
  </svg>`;
}
