import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stockCountsApi, type CountOverlap } from '@persiana/contracts/stockCounts';
import { callApi } from '@/services/api/callApi';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

/** A manager's decisions on a count. The final ones ask for confirmation. */
export function useCountReview(countId: string) {
  const [overlaps, setOverlaps] = useState<CountOverlap[]>([]);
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

  async function startApproval(): Promise<void> {
    const { items } = await callApi(stockCountsApi.listCountOverlaps, { countId });
    if (items.length > 0) setOverlaps(items);
    else await closeCount('approved');
  }

  return {
    /** What the manager must decide before the approval goes on. */
    overlaps,
    dismissOverlaps: () => setOverlaps([]),
    approve: useAction(startApproval),
    cancel: useAction(() => closeCount('cancelled')),
    reopen: useAction(() => reviewStockCount({ countId, status: 'counting' })),
  };
}
