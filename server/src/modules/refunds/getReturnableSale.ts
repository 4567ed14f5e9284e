import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { refundsApi, ReturnableSale } from '@persiana/contracts/refunds';
import { parseSaleCode } from '@persiana/domain/sales/saleCode';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import type { Reply } from '../../http/route';
import { getPaymentHistory, listSaleLines, SALE_CODE, SALE_HEADER_COLUMNS } from '../sales';
import { listSwapOptions } from './listSwapOptions';

const LOOKUPS_PER_USER: RateLimit = { name: 'receiptLookup', maxAttempts: 120, windowSeconds: 60 };

type SaleRow = Reply<Omit<ReturnableSale, 'lines' | 'paymentHistory' | 'swapOptions'>> & {
  branchId: string;
};

/** The only read of another branch's sale. The code proves that the customer has its receipt. */
export async function getReturnableSale(
  context: RequestContext,
  { code, branchId }: ParsedInputOf<typeof refundsApi.getReturnableSale>,
) {
  await consumeRateLimit(context.runtime, LOOKUPS_PER_USER, context.userId);
  const [sale] = await context.query<SaleRow>(sql`
    SELECT ${SALE_HEADER_COLUMNS}, s.branch_id <> ${branchId} AS is_from_other_branch,
      s.customer_id, s.seller_id
    FROM sales s WHERE s.business_id = ${context.businessId} AND ${SALE_CODE} = ${parseSaleCode(code)}`);
  if (!sale) throw createNotFoundError('No encontramos una venta con ese código.');

  const [lines, paymentHistory, swapOptions] = await Promise.all([
    listSaleLines(context, sale.id),
    getPaymentHistory(context, sale.id),
    listSwapOptions(context, sale.id, branchId),
  ]);
  return { ...omit(sale, ['branchId']), lines, paymentHistory, swapOptions };
}
