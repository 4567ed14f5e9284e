import { posApi } from '@persiana/contracts/pos';
import type { Exchange } from '@persiana/contracts/refunds';
import type { SaleDetail } from '@persiana/contracts/sales';
import { callApi } from '../api/callApi';
import { switchCart } from './cartStorage';

/** `branchId` is the branch that makes the exchange. */
type OriginalSale = Pick<SaleDetail, 'customerId' | 'sellerId' | 'paymentHistory' | 'branchId'>;

/** Opens a cart that the returned goods help to pay. Nothing is refunded until it is confirmed. */
export async function startExchange(
  { customerId, sellerId, paymentHistory, branchId }: OriginalSale,
  exchange: Exchange,
): Promise<void> {
  // The return reverses the seller's commission, so the new sale is theirs while they are on staff.
  const { sellers } = await callApi(posApi.getCounterSetup, { branchId });
  const isOnStaff = sellers.some(({ id }) => id === sellerId);
  await switchCart({
    exchange,
    exchangePayments: paymentHistory,
    customerId,
    sellerId: isOnStaff ? sellerId : null,
  });
}
