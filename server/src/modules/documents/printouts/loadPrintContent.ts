import { compact, uniq } from 'es-toolkit';
import sharp from 'sharp';
import { formatDocumentName } from '@persiana/domain/documents/document';
import type { PrintContent } from '@persiana/domain/printouts/describePrintout';
import { PAYMENT_LABELS, type Payment } from '@persiana/domain/sales/payments';
import { formatDate } from '@persiana/domain/time';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { StoredDocument } from '../getDocument';
import { getIssuer } from '../getIssuer';

/** Inlined, so that a saved printout needs no server, and as PNG, since a PDF cannot hold WebP. */
async function findLogoUrl(scope: Scope): Promise<string | null> {
  const [logo] = await scope.query<{ medium: Buffer }>(sql`
    SELECT i.medium FROM businesses b JOIN images i ON i.id = b.logo_image_id WHERE b.id = ${scope.businessId}`);
  if (!logo) return null;
  const png = await sharp(logo.medium).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

async function describeSaleTerms(scope: Scope, saleId: string | null): Promise<string> {
  const [sale] = await scope.query<{ payments: Payment[] }>(
    sql`SELECT payments FROM sales WHERE business_id = ${scope.businessId} AND id = ${saleId}`,
  );
  const methods = uniq((sale?.payments ?? []).map(({ method }) => PAYMENT_LABELS[method]));
  return `Condición de venta: ${methods.join(', ') || 'Contado'}`;
}

export async function loadPrintContent(
  scope: Scope,
  document: StoredDocument,
): Promise<PrintContent> {
  const { kind, buyer, createdAt, lines, total, showsPrices, validUntil, note } = document;
  const invoice = document.relatedDocuments.find(({ id }) => id === document.relatedId);
  return {
    seller: document.seller ?? (await getIssuer(scope, document.branchId)).seller,
    logoUrl: await findLogoUrl(scope),
    details: compact([
      kind === 'invoice' && (await describeSaleTerms(scope, document.saleId)),
      invoice && `Comprobante asociado: ${formatDocumentName(invoice)}`,
      validUntil && `Válido hasta el ${formatDate(validUntil)}`,
      note,
    ]),
    document,
    buyer,
    createdAt,
    lines,
    total,
    showsPrices,
  };
}
