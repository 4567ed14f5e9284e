import { terminalApi, type ChargeCommand } from '@persiana/contracts/terminal';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { runTransaction } from '../../../db/runTransaction';
import type { CommandContext, RequestContext } from '../../../http/context';
import { runIdempotently } from '../../../http/runIdempotently';
import type { ChargeRequest } from '../../../integrations/cardTerminal';
import { getCounterSetup } from '../getCounterSetup';
import { TerminalCharge } from '../models';
import { toCashier } from '../sale/saleScope';
import { recordDraft } from './recordDraft';
import { settleCharge } from './settleCharge';

function buildChargeRequest(command: ChargeCommand): ChargeRequest {
  const payment = command.payments[command.paymentIndex];
  if (payment?.method !== 'terminal' || payment.amount === 0) {
    throw new RuleViolation('invalid_charge', 'No hay un pago con tarjeta para cobrar.');
  }
  return {
    paymentId: command.commandId,
    terminalId: command.terminalId,
    amount: payment.amount,
    installmentCount: payment.installmentCount ?? 1,
  };
}

async function saveDraft(context: CommandContext, command: ChargeCommand): Promise<void> {
  const { businessId, userId, transaction } = context;
  const { commandId, branchId, terminalId } = command;
  const { terminals } = await getCounterSetup(context, { branchId });
  if (!terminals.some(({ id }) => id === terminalId)) {
    const message = 'Esa terminal no está conectada. Cobrá aparte y escribí el número de cupón.';
    throw new RuleViolation('terminal_not_connected', message);
  }

  const draft = { cashier: toCashier(context, branchId), command };
  // A trial run applies exactly the rules that the real sale will meet.
  await context.runAndRollBack(() => recordDraft(context, draft, null));

  // A cancellation that arrived first has taken this id, and must stand.
  await TerminalCharge.bulkCreate(
    [{ id: commandId, businessId, branchId, userId, status: 'pending', draft }],
    { transaction, ignoreDuplicates: true },
  );
}

export async function chargeSale(requestContext: RequestContext, command: ChargeCommand) {
  const request = buildChargeRequest(command);
  let isFirstAttempt = false;
  await runTransaction(requestContext, (context) =>
    runIdempotently(context, terminalApi.chargeSale, command, async () => {
      await saveDraft(context, command);
      isFirstAttempt = true;
      return {};
    }),
  );
  return settleCharge(requestContext, command.commandId, isFirstAttempt ? request : undefined);
}
