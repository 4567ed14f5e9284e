import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { CommandContext } from '../../../http/context';
import { postAccountEntry } from './postAccountEntry';

export async function adjustAccount(
  context: CommandContext,
  { customerId, kind, amount, note, dueDate }: ParsedInputOf<typeof accountsApi.adjustAccount>,
) {
  await postAccountEntry(context, {
    customerId,
    reason: 'adjustment',
    amount: kind === 'charge' ? amount : -amount,
    branchId: null,
    referenceId: null,
    note,
    dueDate,
    allowsExcess: true,
  });
  return {};
}
