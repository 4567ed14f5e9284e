import { useEffect, useState } from 'react';
import { terminalApi, type ChargeState } from '@persiana/contracts/terminal';
import { isChargeSettled } from '@persiana/domain/pos/terminalCharge';
import { i18n } from '@/i18n';
import { isRefusal } from '@/persistence/saleQueue';
import { ApiError, describeError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { returnToCart, showReceipt, type PendingCharge } from '@/stores/useCartStore';

const POLL_INTERVAL_MS = 1500;

const UNKNOWN_STATE: ChargeState = { status: 'pending', message: null, isTerminalReachable: false };

/** Both requests are safe to repeat: the server charges a command's card at most once. */
async function pollCharge(charge: PendingCharge): Promise<ChargeState> {
  const { command, isCancelling } = charge;
  const { commandId: chargeId, branchId } = command;
  try {
    return await (isCancelling
      ? callApi(terminalApi.cancelCharge, { chargeId, branchId })
      : callApi(terminalApi.chargeSale, command));
  } catch (error) {
    if (!(error instanceof ApiError && isRefusal(error))) return UNKNOWN_STATE;
    const message = describeError(error);
    if (error.status === 422) return { ...UNKNOWN_STATE, status: 'cancelled', message };
    if (isCancelling) return UNKNOWN_STATE;
    // Any other refusal can follow an attempt that reached the terminal, so that one is cancelled.
    return { ...(await pollCharge({ ...charge, isCancelling: true })), message };
  }
}

function finishCharge({ receipt }: PendingCharge, { status, message }: ChargeState): void {
  if (status === 'completed') return showReceipt(receipt);
  const outcome = status === 'declined' ? 'declined' : 'cancelled';
  const key = isChargeSettled(status) ? outcome : 'refundPending';
  returnToCart(i18n.t(`pos:terminal.${key}`, { reason: message ?? '' }).trim());
}

/** Follows a charge until its sale is recorded or ruled out. False while there is no answer. */
export function useTerminalCharge(charge: PendingCharge): boolean {
  const [isResponding, setIsResponding] = useState(true);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    async function poll(): Promise<void> {
      const state = await pollCharge(charge);
      if (isStopped) return;
      if (state.status !== 'pending') return finishCharge(charge, state);
      setIsResponding(state.isTerminalReachable);
      timer = setTimeout(poll, POLL_INTERVAL_MS);
    }
    void poll();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [charge]);

  return isResponding;
}
