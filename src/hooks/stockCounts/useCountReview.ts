import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

/** A manager's decisions on a count. The final ones ask for confirmation. */
export function useCountReview(countId: string) {
  const { t } = useTranslation('stockCounts');
  const reviewStockCount = useSendCommand(stockCountsApi.reviewStockCount);

  async function closeCount(status: 'approved' | 'cancelled'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${status}.title`),
      message: t(`${status}.body`),
      confirmLabel: t(`${status}.confirm`),
      isDestructive: status === 'cancelled',
    });
    if (isConfirmed) await reviewStockCount({ countId, status });
  }

  return {
    approve: useAction(() => closeCount('approved')),
    cancel: useAction(() => closeCount('cancelled')),
    reopen: useAction(() => reviewStockCount({ countId, status: 'counting' })),
  };
}
