import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

/** A manager's decisions on a count. The final ones ask for confirmation. */
export function useCountReview(countId: string) {
  const { t } = useTranslation('stock');
  const reviewStockCount = useSendCommand(stockCountsApi.reviewStockCount);

  async function closeCount(status: 'approved' | 'cancelled'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`counts.${status}.title`),
      message: t(`counts.${status}.body`),
      confirmLabel: t(`counts.${status}.confirm`),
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
