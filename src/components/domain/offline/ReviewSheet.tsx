/** What an offline sale broke, and the manager's decision on it. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { offlineSalesApi, type SaleReview } from '@persiana/contracts/offlineSales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { FINDING_LABELS } from '@persiana/domain/pos/saleReview';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { formatDateTime } from '@persiana/domain/time';
import { DetailRow, ListRow, Notice, PillButton, RowPanel, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { ReviewStatusTag } from './ReviewStatusTag';

export function ReviewSheet({ review, onClose }: { review: SaleReview; onClose(): void }) {
  const { t } = useTranslation(['offline', 'common']);
  const isHeld = review.status === 'held';
  const sendResolution = useSendCommand(offlineSalesApi.resolveSaleReview);
  const resolve = useAction(async (status: 'accepted' | 'reversed') => {
    const confirmation = {
      title: t(`reviews.confirm.${status}.title`),
      message: t(`reviews.confirm.${status}.body`),
      confirmLabel: t(`reviews.confirm.${status}.action`),
      isDestructive: status === 'reversed',
    };
    if (isHeld && !(await requestConfirmation(confirmation))) return;
    await sendResolution({ saleId: review.id, status });
    onClose();
  });

  const decisions = (
    <>
      {isHeld && (
        <PillButton
          variant="danger"
          label={t('reviews.reverse')}
          disabled={resolve.isPending}
          onPress={() => resolve.run('reversed')}
        />
      )}
      <PillButton
        label={t(isHeld ? 'reviews.accept' : 'reviews.acknowledge')}
        disabled={resolve.isPending}
        onPress={() => resolve.run('accepted')}
      />
    </>
  );
  return (
    <Sheet
      title={t('saleTitle', { code: formatSaleCode(review.id) })}
      onClose={onClose}
      footer={review.resolverName === null && decisions}
    >
      <DetailRow label={t('columns.total')} variant="figure" value={formatMoney(review.total)} />
      <DetailRow label={t('columns.status')} value={<ReviewStatusTag status={review.status} />} />
      <DetailRow label={t('columns.soldAt')} value={formatDateTime(review.soldAt)} />
      <DetailRow label={t('columns.cashier')} value={review.cashierName} />
      <DetailRow label={t('common:branch')} value={review.branchName} />
      {review.resolverName !== null && (
        <DetailRow label={t('reviews.resolver')} value={review.resolverName} />
      )}
      <RowPanel>
        {review.findings.map(({ kind, message }, index) => (
          <ListRow
            key={index}
            icon="alert-circle-outline"
            title={FINDING_LABELS[kind]}
            subtitle={message}
          />
        ))}
        <ListRow
          icon="receipt-outline"
          title={t('reviews.viewSale')}
          onPress={() => router.push(`/sales/${review.id}`)}
        />
      </RowPanel>
      {isHeld && <Notice tone="caution" message={t('reviews.heldNotice')} />}
    </Sheet>
  );
}
