import { pick } from 'es-toolkit';
import { saleCommandSchema, type SaleCommand } from '@persiana/contracts/pos';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { toDocumentLine } from '@persiana/domain/documents/documentLine';
import { sumUnsoldQuantity } from '@persiana/domain/pos/quoteTerms';
import { sumDiscounts } from '@persiana/domain/pricing/cart';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CounterData } from '@/hooks/pos/useCounterData';
import type { Workspace } from '@/hooks/useWorkspace';
import type { QueuedSale } from '@/persistence/saleQueue';
import { generateId } from '../generateId';
import type { CounterSale } from './priceCounterCart';

type Authorization = Pick<SaleCommand, 'overrideId' | 'allowsCreditExcess'>;

/** Every call makes a new id: a cart restored in two tabs must become two distinct sales. */
export function buildQueuedSale(
  sale: CounterSale,
  data: CounterData,
  { user, branch }: Workspace,
  authorization: Authorization,
): QueuedSale {
  const { cart, charged, payments, exchangeCredit } = sale;
  const id = generateId();
  const common = {
    branchId: branch.id,
    soldAt: sale.soldAt.toISOString(),
    issuesInvoice: cart.issuesInvoice,
    payments,
  };

  // Validated here, because a malformed command would stay in the queue for ever.
  const result = saleCommandSchema.safeParse({
    ...common,
    ...authorization,
    ...pick(cart, ['customerId', 'sellerId', 'manualDiscount', 'exchange']),
    commandId: id,
    registerId: data.registerId,
    lines: charged.lines,
    cashRoundingStep: sale.cashRoundingStep,
    priceListId: sale.priceList?.id,
    couponCode: cart.coupon?.code,
    quoteId: cart.quote?.quoteId,
    quoteUnsoldQuantity: cart.quote ? sumUnsoldQuantity(cart.quote) : undefined,
    promotionsListedAt: data.listedAt,
  });
  if (!result.success) {
    throw new RuleViolation('invalid_input', result.error.issues[0]?.message ?? '');
  }

  const receipt = {
    ...common,
    id,
    buyer: pick(sale.customer ?? FINAL_CONSUMER, [
      'name',
      'vatCondition',
      'cuit',
      'dni',
      'address',
    ]),
    sellerName: (data.sellers.find((seller) => seller.id === cart.sellerId) ?? user).name,
    lines: charged.lines.map((line) => toDocumentLine({ ...line, discount: sumDiscounts(line) })),
    total: charged.total,
    exchangeCredit,
  };
  return { command: result.data, receipt, userId: user.id, userName: user.name };
}
