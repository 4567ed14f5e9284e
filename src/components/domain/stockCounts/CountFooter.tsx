import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountDetail } from '@persiana/contracts/stockCounts';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { DetailRow, Notice, PillButton, Row } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { useCountReview } from '@/hooks/stockCounts/useCountReview';
import { useQueuedEntries } from '@/hooks/stockCounts/useQueuedEntries';
import { FinishCountSheet } from './FinishCountSheet';
import { OverlapSheet } from './OverlapSheet';

export function CountFooter({ count }: { count: CountDetail }) {
  const { t } = useTranslation('stockCounts');
  const canReview = useManagedBranchIds().includes(count.branchId);
  const hasUnsentEntries = useQueuedEntries(count.id).some(({ status }) => status === 'unsent');
  const { approve, reopen, overlaps, dismissOverlaps } = useCountReview(count.id);
  const [isFinishing, setIsFinishing] = useState(false);

  if (count.status === 'counting') {
    return (
      <>
        <PillButton
          label={t('finish.open')}
          disabled={count.lineCount === 0 || hasUnsentEntries}
          onPress={() => setIsFinishing(true)}
        />
        {isFinishing && (
          <FinishCountSheet countId={count.id} onClose={() => setIsFinishing(false)} />
        )}
      </>
    );
  }
  if (count.approvedAt && count.approvedByName) {
    const approval = { name: count.approvedByName, time: formatDateTime(count.approvedAt) };
    return <Notice tone="good" message={t('approved.done', approval)} />;
  }
  if (count.status === 'cancelled') return <Notice message={t('cancelled.done')} />;
  if (!canReview) return <Notice message={t('awaitingApproval')} />;
  return (
    <>
      {count.differenceCost !== null && (
        <DetailRow
          label={t('differenceCost')}
          variant="figure"
          color={count.differenceCost < 0 ? 'bad' : 'good'}
          value={formatMoney(count.differenceCost)}
        />
      )}
      <Row>
        <PillButton
          variant="secondary"
          label={t('reopen')}
          loading={reopen.isPending}
          onPress={reopen.run}
        />
        <PillButton
          fill
          label={t('approved.label')}
          loading={approve.isPending}
          onPress={approve.run}
        />
      </Row>
      {overlaps.length > 0 && (
        <OverlapSheet countId={count.id} overlaps={overlaps} onClose={dismissOverlaps} />
      )}
    </>
  );
}
