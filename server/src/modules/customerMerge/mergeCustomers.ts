import type { CommandContext } from '../../http/context';
import { reassignCrmRecords } from '../crm';
import { mergeCustomerRecords, type CustomerMerge } from '../customers';
import { reassignOrders } from '../orders';
import { reassignQuotes } from '../quotes';
import { reassignSales } from '../sales';

export async function mergeCustomers(context: CommandContext, merge: CustomerMerge) {
  await mergeCustomerRecords(context, merge);
  await reassignOrders(context, merge);
  await reassignSales(context, merge);
  await reassignQuotes(context, merge);
  await reassignCrmRecords(context, merge);
  return {};
}
