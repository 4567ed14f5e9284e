import { randomInt } from 'node:crypto';
import type {
  CardTerminal,
  ChargeRequest,
  ChargeResult,
} from '@persiana/server/integrations/cardTerminal';
import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

/** Terminal ids that play a customer whose card is declined, and one who never presents it. */
export const DECLINING_TERMINAL_ID = 'RECHAZA';
export const WAITING_TERMINAL_ID = 'ESPERA';

interface ChargeRecord {
  result: ChargeResult;
  /** What the cardholder has paid, net of refunds. */
  chargedAmount: number;
}

const REFUNDED_RECORD: ChargeRecord = {
  result: { status: 'declined', message: 'El pago fue anulado.' },
  chargedAmount: 0,
};

function decideCharge({ terminalId, amount }: ChargeRequest): ChargeRecord {
  if (terminalId === WAITING_TERMINAL_ID)
    return { result: { status: 'pending' }, chargedAmount: 0 };
  if (terminalId === DECLINING_TERMINAL_ID) {
    return { result: { status: 'declined', message: 'Fondos insuficientes.' }, chargedAmount: 0 };
  }
  const reference = String(randomInt(100_000, 1_000_000));
  return { result: { status: 'approved', reference }, chargedAmount: amount };
}

export function createCardTerminalStandIn(
  control: StandInSwitch,
  store: RecordStore<ChargeRecord>,
): CardTerminal & { getChargedAmount(paymentId: string): Promise<number> } {
  async function getResult(paymentId: string): Promise<ChargeResult> {
    return (await store.get(paymentId))?.result ?? { status: 'notFound' };
  }

  return {
    chargeTerminal: (request) =>
      control.runCommand(async () => {
        await store.insert(request.paymentId, decideCharge(request));
        return getResult(request.paymentId);
      }),
    getChargeStatus: ({ paymentId }) => control.runQuery(() => getResult(paymentId)),
    refundCharge: ({ paymentId }) =>
      control.runCommand(async () => {
        const isNew = await store.insert(paymentId, REFUNDED_RECORD);
        if (!isNew) await store.update(paymentId, REFUNDED_RECORD);
      }),
    getChargedAmount: async (paymentId) => (await store.get(paymentId))?.chargedAmount ?? 0,
  };
}
