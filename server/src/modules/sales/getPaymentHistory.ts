import type { PaymentHistory } from '@persiana/domain/refunds/refund';
import type { MethodAmount } from '@persiana/domain/sales/payments';
import type { Scope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';

/** `paymentLists` selects one column of payment arrays. */
function sumByMethod(scope: Scope, paymentLists: Sql) {
  return scope.query<MethodAmount>(sql`
    SELECT method, sum(amount) AS amount
    FROM (${paymentLists}) AS list (payments),
      jsonb_to_recordset(list.payments) AS (method text, amount bigint)
    GROUP BY method ORDER BY method`);
}

/** An exchange or a swap moves the payments behind its credit from the first sale to the new one. */
export async function getPaymentHistory(scope: Scope, saleId: string): Promise<PaymentHistory> {
  const paid = await sumByMethod(
    scope,
    sql`SELECT payments FROM sales WHERE id = ${saleId}
      UNION ALL SELECT credit_payments FROM refunds WHERE exchange_sale_id = ${saleId}`,
  );
  const refunded = await sumByMethod(
    scope,
    sql`SELECT payments || credit_payments FROM refunds WHERE sale_id = ${saleId}`,
  );
  return { paid, refunded };
}
