import { runTransaction } from '../../../db/runTransaction';
import { createScope, queryRows } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { enqueueJob, type JobHandler } from '../../../jobs/job';
import { settleCharge, transitionCharge } from './settleCharge';

const CHARGE_TIMEOUT = '3 minutes';

interface UnsettledCharge {
  id: string;
  businessId: string;
  hasTimedOut: boolean;
}

export const settleChargeJob: JobHandler<UnsettledCharge> = {
  name: 'settleCharge',
  async run(runtime, { id, businessId, hasTimedOut }) {
    const scope = createScope(runtime, businessId);
    const { status, isTerminalReachable } = await settleCharge(scope, id);
    // While the provider is silent the card may have been approved, so the sale stays possible.
    if (status !== 'pending' || !hasTimedOut || !isTerminalReachable) return;
    const message = 'Se agotó el tiempo para pasar la tarjeta.';
    await transitionCharge(scope, id, { status: 'cancelling', message });
    await settleCharge(scope, id);
  },
};

/** Completes or refunds the charges whose device went away. */
export const sweepChargesJob: JobHandler<void> = {
  name: 'sweepCharges',
  schedule: '* * * * *',
  async run(runtime) {
    const charges = await queryRows<UnsettledCharge>(
      runtime.sequelize,
      sql`
        SELECT id, business_id, started_at < now() - ${CHARGE_TIMEOUT}::interval AS has_timed_out
        FROM terminal_charges WHERE status IN ('pending', 'cancelling')`,
    );
    for (const charge of charges) {
      await runTransaction(createScope(runtime, charge.businessId), (scope) =>
        enqueueJob(scope, settleChargeJob, charge, { key: `settleCharge:${charge.id}` }),
      );
    }
  },
};
