import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offlineSalesApi, type SaleReview } from '@persiana/contracts/offlineSales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { FINDING_LABELS } from '@persiana/domain/pos/saleReview';
import { formatDateTime } from '@persiana/domain/time';
import { AcknowledgeAllButton } from '@/components/domain/offline/AcknowledgeAllButton';
import { ReviewSheet } from '@/components/domain/offline/ReviewSheet';
import { ReviewStatusTag } from '@/components/domain/offline/ReviewStatusTag';
import { AppText, ChoiceChips, DataList, MessageView, Page } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

function describeFindings({ findings }: SaleReview): string {
  return uniq(findings.map(({ kind }) => FINDING_LABELS[kind])).join(' · ');
}

function listMessages({ findings }: SaleReview): string {
  return findings.map(({ message }) => message).join('\n');
}

export default function SaleReviewsScreen() {
  const { t } = useTranslation('offline');
  const [isResolved, setIsResolved] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = usePagedQuery(offlineSalesApi.listSaleReviews, { isResolved });
  const selected = query.data?.find(({ id }) => id === selectedId);
  const openReviews = query.data?.filter(({ status }) => status === 'open') ?? [];

  return (
    <Page
      title={t('reviews.title')}
      subtitle={t('reviews.subtitle')}
      parent="/offline"
      permission="sales.override"
      scrolls={false}
      footer={openReviews.length > 1 && <AcknowledgeAllButton reviews={openReviews} />}
    >
      <ChoiceChips
        label={t('reviews.filter')}
        options={[
          { value: false, label: t('reviews.pending') },
          { value: true, label: t('reviews.resolved') },
        ]}
        value={isResolved}
        onChange={setIsResolved}
      />
      <DataList
        query={query}
        empty={
          <MessageView
            tone="good"
            icon="shield-checkmark-outline"
            title={t(isResolved ? 'reviews.emptyResolved' : 'reviews.empty.title')}
            body={t('reviews.empty.body')}
          />
        }
        columns={[
          {
            title: t('columns.findings'),
            flex: 2.5,
            render: (review) => (
              <>
                <AppText variant="strong">{describeFindings(review)}</AppText>
                <AppText variant="caption">{listMessages(review)}</AppText>
              </>
            ),
          },
          {
            title: t('columns.sale'),
            flex: 1.6,
            render: ({ soldAt, cashierName, branchName }) => (
              <>
                <AppText>{formatDateTime(soldAt)}</AppText>
                <AppText variant="caption">{`${cashierName} · ${branchName}`}</AppText>
              </>
            ),
          },
          {
            title: t('columns.status'),
            noWrap: true,
            render: ({ status }) => <ReviewStatusTag status={status} />,
          },
          { title: t('columns.total'), isNumeric: true, render: ({ total }) => formatMoney(total) },
        ]}
        describeItem={(review) => ({
          title: describeFindings(review),
          subtitle: `${listMessages(review)}\n${formatDateTime(review.soldAt)} · ${review.cashierName}`,
          value: formatMoney(review.total),
          status: <ReviewStatusTag status={review.status} />,
        })}
        onPressItem={({ id }) => setSelectedId(id)}
      />
      {selected && <ReviewSheet review={selected} onClose={() => setSelectedId(null)} />}
    </Page>
  );
}
