import { getOwnedRow } from '../../db/model';
import { createScope, type Scope } from '../../db/scope';
import type { JobHandler } from '../../jobs/job';
import { Order } from './models';

export interface OrderKey {
  businessId: string;
  orderId: string;
}

export function defineOrderJob(
  name: string,
  work: (scope: Scope, order: Order) => Promise<unknown>,
): JobHandler<OrderKey> {
  return {
    name,
    async run(runtime, { businessId, orderId }) {
      const scope = createScope(runtime, businessId);
      await work(scope, await getOwnedRow(scope, Order, orderId));
    },
  };
}
