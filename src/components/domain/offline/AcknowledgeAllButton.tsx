import { useTranslation } from 'react-i18next';
import { offlineSalesApi, type SaleReview } from '@persiana/contracts/offlineSales';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';

/** `reviews` must hold no held sale, because each of those needs its own decision. */
export function AcknowledgeAllButton({ reviews }: { reviews: SaleReview[] }) {
  const { t } = useTranslation('offline');
  const sendResolution = useSendCommand(offlineSalesApi.resolveSaleReview);
  const acknowledge = useAction(async () => {
    for (const { id } of reviews) await sendResolution({ saleId: id, status: 'accepted' });
  });
  return (
    <PillButton
      icon="checkmark-done"
      label={t('reviews.acknowledgeAll', { total: reviews.length })}
      loading={acknowledge.isPending}
      onPress={acknowledge.run}
    />
  );
}
