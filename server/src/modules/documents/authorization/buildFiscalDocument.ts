import {
  getBuyerIdentification,
  VAT_CONDITION_CODES,
  VAT_RATE_CODES,
} from '@persiana/domain/documents/authorityCodes';
import { computeVatBreakdown } from '@persiana/domain/tax/vat';
import type { FiscalDocument, FiscalSeries } from '../../../integrations/taxAuthority';
import type { Document } from '../models';

export function buildFiscalDocument(
  series: FiscalSeries,
  { letter, buyer, lines, total }: Pick<Document, 'letter' | 'buyer' | 'lines' | 'total'>,
  attempt: { number: number; date: string },
): FiscalDocument {
  const identification = getBuyerIdentification(buyer);
  const { rows, net, vat, exempt } =
    letter === 'C' ? { rows: [], net: total, vat: 0, exempt: 0 } : computeVatBreakdown(lines);
  return {
    ...series,
    ...attempt,
    buyer: {
      documentTypeCode: identification.typeCode,
      documentNumber: identification.number,
      vatConditionCode: VAT_CONDITION_CODES[buyer.vatCondition],
    },
    total,
    net,
    vat,
    exempt,
    vatRows: rows.map((row) => ({
      rateCode: VAT_RATE_CODES[row.vatRate],
      net: row.net,
      vat: row.vat,
    })),
  };
}
