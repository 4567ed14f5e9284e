import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { formatReceiptTitle } from '@persiana/domain/accounts/entries';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import type { IsoDate } from '@persiana/domain/time';
import { generateId } from '../../../db/model';
import { sql } from '../../../db/sql';
import type { CommandContext } from '../../../http/context';
import { lockBusinessResource } from '../lockBusinessResource';
import { lockCustomer } from '../lockCustomer';
import { Collection } from '../models';
import { moveCollectedMoney } from './moveCollectedMoney';
import { postAccountEntry } from './postAccountEntry';

async function allocateReceiptNumber(context: CommandContext): Promise<number> {
  const { businessId, transaction } = context;
  await lockBusinessResource(context, 'receiptNumbering');
  const lastNumber = await Collection.max<number | null, Collection>('number', {
    where: { businessId },
    transaction,
  });
  return (lastNumber ?? 0) + 1;
}

/** Paying more than the balance leaves the rest in the customer's favour. */
export async function collectPayment(
  context: CommandContext,
  {
    branchId,
    customerId,
    method,
    amount,
    reference,
  }: ParsedInputOf<typeof accountsApi.collectPayment>,
) {
  const { businessId, userId, transaction } = context;
  const money = { id: generateId(), branchId, method, amount };
  await moveCollectedMoney(context, money);
  await lockCustomer(context, customerId);
  const number = await allocateReceiptNumber(context);
  const [oldestCharge] = await context.query<{ dueDate: IsoDate }>(sql`
    SELECT due_date FROM open_charges WHERE customer_id = ${customerId} ORDER BY due_date LIMIT 1`);

  const { balance } = await postAccountEntry(context, {
    customerId,
    reason: 'collection',
    amount: -amount,
    branchId,
    referenceId: money.id,
    note: `${formatReceiptTitle(number)} · ${PAYMENT_LABELS[method]}`,
  });
  const receipt = {
    number,
    reference,
    balanceAfter: balance,
    oldestDueDate: oldestCharge?.dueDate,
  };
  await Collection.create(
    { businessId, customerId, userId, ...money, ...receipt },
    { transaction },
  );
  return { id: money.id };
}
