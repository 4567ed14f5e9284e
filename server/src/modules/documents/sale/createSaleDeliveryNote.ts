import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { documentsApi } from '@persiana/contracts/documents';
import type { CommandContext } from '../../../http/context';
import { getBuyer } from '../getBuyer';
import { issueDeliveryNote } from '../issueDeliveryNote';
import { lockSoldGoods } from './lockSoldGoods';

export async function createSaleDeliveryNote(
  context: CommandContext,
  { saleId, showsPrices, note }: ParsedInputOf<typeof documentsApi.createSaleDeliveryNote>,
) {
  const { branch, customerId, lines } = await lockSoldGoods(context, saleId);
  const documentId = await issueDeliveryNote(context, {
    source: { kind: 'sale', id: saleId },
    branchId: branch.id,
    buyer: await getBuyer(context, customerId),
    customerId,
    saleId,
    lines,
    showsPrices,
    note,
  });
  return { documentId };
}
