import { runTransaction } from '../../db/runTransaction';
import { createScope, queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import { enqueueJob, type JobHandler } from '../../jobs/job';
import type { OrderKey } from './defineOrderJob';
import { syncOnlinePaymentJob } from './payments/onlinePayment';
import { refundOnlinePaymentJob } from './payments/refundPayment';
import { syncShipmentJob } from './syncShipment';

const SWEEP_PRIORITY = 10;

const UNFINISHED_WORK = [
  {
    job: syncOnlinePaymentJob,
    query: sql`
      SELECT business_id, id AS order_id FROM orders
      WHERE checkout_started_at > now() - interval '3 days'`,
  },
  {
    job: refundOnlinePaymentJob,
    query: sql`SELECT business_id, order_id FROM order_payments WHERE status = 'refunding'`,
  },
  {
    job: syncShipmentJob,
    query: sql`
      SELECT business_id, id AS order_id FROM orders
      WHERE status = 'shipped' AND delivery->>'method' = 'carrier'`,
  },
];

/** Takes up lost callbacks and failed calls, and follows shipments. */
export const sweepOrdersJob: JobHandler<void> = {
  name: 'sweepOrders',
  schedule: '*/5 * * * *',
  async run(runtime) {
    for (const { job, query } of UNFINISHED_WORK) {
      for (const orderKey of await queryRows<OrderKey>(runtime.sequelize, query)) {
        const options = { key: `${job.name}:${orderKey.orderId}`, priority: SWEEP_PRIORITY };
        await runTransaction(createScope(runtime, orderKey.businessId), (scope) =>
          enqueueJob(scope, job, orderKey, options),
        );
      }
    }
  },
};
