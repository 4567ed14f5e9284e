import { RuleViolation } from '@persiana/domain/RuleViolation';
import { i18n } from '@/i18n';
import type { QueuedSale } from '@/persistence/saleQueue';
import { returnToCart, showReceipt, useCartStore } from '@/stores/useCartStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { announceChanges } from '../live/changeListeners';
import { saleQueue } from './deviceSaleQueue';

const HAND_OVER_AFTER_MS = 3000;
/** A sale that only the server can allow is given a whole request timeout to be refused. */
const SERVER_DECISION_TIMEOUT_MS = 15_000;

/** Ends at the receipt, or back at the cart with the reason. */
export async function submitSale(sale: QueuedSale, needsConnection: boolean): Promise<void> {
  useCartStore.setState({ isConfirming: true });
  try {
    if (useConnectionStore.getState().isOnline) {
      await saleQueue.confirm(
        sale,
        needsConnection ? SERVER_DECISION_TIMEOUT_MS : HAND_OVER_AFTER_MS,
      );
    } else {
      await saleQueue.enqueue(sale);
    }
    showReceipt(sale.receipt);
  } catch (error) {
    returnToCart(error instanceof RuleViolation ? error.message : i18n.t('pos:storageFailed'));
    // A refusal usually means that something cached here is out of date.
    announceChanges();
  } finally {
    useCartStore.setState({ isConfirming: false });
  }
}
