/** Moves a charge towards a final status. Requests and the sweep job can all run this at once. */
import type { ChargeState } from '@persiana/contracts/terminal';
import { CHARGE_TRANSITIONS, type ChargeStatus } from '@persiana/domain/pos/terminalCharge';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { canTransition } from '@persiana/domain/transitions';
import { getOwnedRow, lockOwnedRow } from '../../../db/model';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope } from '../../../db/scope';
import { HttpError } from '../../../http/errors';
import type { CardTerminal, ChargeRequest, ChargeResult } from '../../../integrations/cardTerminal';
import { connectIntegration } from '../../connections';
import { TerminalCharge } from '../models';
import { recordDraft } from './recordDraft';

/** Resolves with null when the provider gave no answer, which leaves the outcome unknown. */
async function callTerminal<Result>(
  scope: Scope,
  call: (terminal: CardTerminal) => Promise<Result>,
): Promise<Result | null> {
  const terminal = await connectIntegration(scope, 'terminal');
  try {
    return terminal && (await call(terminal));
  } catch (error) {
    scope.runtime.logger.warn({ err: error }, 'card terminal call failed');
    return null;
  }
}

/** Does nothing if the charge has moved on. Completing it records its sale in the same transaction. */
export function transitionCharge(
  outer: Scope,
  chargeId: string,
  next: { status: ChargeStatus; message?: string; reference?: string },
): Promise<TerminalCharge> {
  return runTransaction(outer, async (scope) => {
    const charge = await lockOwnedRow(scope, TerminalCharge, chargeId);
    const { status, message = charge.message, reference = null } = next;
    if (!charge.draft || !canTransition(CHARGE_TRANSITIONS, charge.status, status)) return charge;
    if (status === 'completed') await recordDraft(scope, charge.draft, reference);
    return charge.update({ status, message }, { transaction: scope.transaction });
  });
}

async function applyResult(scope: Scope, charge: TerminalCharge, result: ChargeResult) {
  if (result.status === 'declined') return transitionCharge(scope, charge.id, result);
  if (result.status !== 'approved') return charge;
  try {
    return await transitionCharge(scope, charge.id, { ...result, status: 'completed' });
  } catch (error) {
    if (!(error instanceof RuleViolation || error instanceof HttpError)) throw error;
    return transitionCharge(scope, charge.id, { status: 'cancelling', message: error.message });
  }
}

function describeCharge({ status, message }: TerminalCharge, isTerminalReachable: boolean) {
  return { status, message, isTerminalReachable };
}

/** Only the request that saved the draft passes `request`; every other caller asks for the status. */
export async function settleCharge(
  scope: Scope,
  paymentId: string,
  request?: ChargeRequest,
): Promise<ChargeState> {
  let charge = await getOwnedRow(scope, TerminalCharge, paymentId);
  if (charge.status === 'pending') {
    const result = await callTerminal(scope, (terminal) =>
      request ? terminal.chargeTerminal(request) : terminal.getChargeStatus({ paymentId }),
    );
    if (result === null) return describeCharge(charge, false);
    charge = await applyResult(scope, charge, result);
  }
  if (charge.status === 'cancelling') {
    const result = await callTerminal(scope, (terminal) => terminal.refundCharge({ paymentId }));
    if (result === null) return describeCharge(charge, false);
    charge = await transitionCharge(scope, paymentId, { status: 'cancelled' });
  }
  return describeCharge(charge, true);
}
