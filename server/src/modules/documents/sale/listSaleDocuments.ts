import type { RequestContext } from '../../../http/context';
import { listDocuments } from '../listDocuments';
import { getSaleHeader } from './lockSoldGoods';

export async function listSaleDocuments(context: RequestContext, { saleId }: { saleId: string }) {
  const { branch } = await getSaleHeader(context, saleId);
  const { items } = await listDocuments(context, { saleId, branchId: branch.id });
  return { items };
}
