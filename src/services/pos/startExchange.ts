import { posApi } from '@persiana/contracts/pos';
import type { Exchange } from '@persiana/contracts/refunds';
import type { SaleDetail } from '@persiana/contracts/sales';
import { callApi } from '../api/callApi';
import { switchCart } from './cartStorage';

/** Opens a cart that the returned goods help to pay. Nothing is refunded until it is confirmed. */
export async function startExchange(sale: SaleDetail, exchange: Exchange): Promise<void> {
  // The return reverses the seller's commission, so the new sale is theirs while they are on staff.
  const { sellers } = await callApi(posApi.getCounterSetup, { branchId: sale.branchId });
  const sellerId = sellers.find(({ id }) => id === sale.sellerId)?.id ?? null;
  await switchCart({ exchange, customerId: sale.customerId, sellerId });
}
