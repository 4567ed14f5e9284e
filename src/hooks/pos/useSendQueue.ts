import { useTranslation } from 'react-i18next';
import { saleQueue } from '@/services/pos/deviceSaleQueue';
import { showToast } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendableSales } from './useSendableSales';

/** Sends every queued sale that the user may send, and says how many are left. */
export function useSendQueue() {
  const { t } = useTranslation('offline');
  const { isSendable } = useSendableSales();
  return useAction(async () => {
    const count = (await saleQueue.flush(isSendable)).sales.filter(isSendable).length;
    showToast(count > 0 ? t('queue.stillQueued', { count }) : t('queue.sent'));
  });
}
