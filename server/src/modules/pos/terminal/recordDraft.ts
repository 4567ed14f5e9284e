import type { ChargeCommand } from '@persiana/contracts/terminal';
import type { TransactionScope } from '../../../db/scope';
import { openSaleReview } from '../reviews/openSaleReview';
import { loadSaleInputs } from '../sale/loadSaleInputs';
import { recordCounterSale } from '../sale/recordCounterSale';
import { createSaleScope, type Cashier } from '../sale/saleScope';

/** Records a draft under every rule of an online sale. `reference` is the card's approval. */
export async function recordDraft(
  scope: TransactionScope,
  { cashier, command }: { cashier: Cashier; command: ChargeCommand },
  reference: string | null,
): Promise<void> {
  const payments = command.payments.map((payment, index) =>
    index === command.paymentIndex ? { ...payment, reference } : payment,
  );
  const sale = { ...command, payments, isHandedOver: false };
  const inputs = await loadSaleInputs(scope, sale);
  const saleScope = createSaleScope(scope, cashier, inputs.register, sale);
  await recordCounterSale(saleScope, sale, inputs);
  await openSaleReview(saleScope, sale);
}
