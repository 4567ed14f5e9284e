import type { Buyer } from '../documents/document';
import type { DocumentLine } from '../documents/documentLine';
import type { Centavos } from '../numbers/money';
import type { Payment } from './payments';

/** What a receipt shows. A device can build it from a queued sale. */
export interface Receipt {
  id: string;
  branchId: string;
  soldAt: Date | string;
  buyer: Buyer;
  sellerName: string | null;
  lines: readonly DocumentLine[];
  total: Centavos;
  payments: readonly Payment[];
  /** The part of the total that was covered by returned goods. */
  exchangeCredit: Centavos;
  issuesInvoice: boolean;
}
