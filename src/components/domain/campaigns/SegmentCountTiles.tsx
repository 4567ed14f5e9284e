import { useTranslation } from 'react-i18next';
import type { campaignsApi } from '@persiana/contracts/campaigns';
import type { OutputOf } from '@persiana/contracts/core/endpoint';
import { Columns, FigureTile, Notice } from '@/components/ui';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { describeError } from '@/services/api/ApiError';

interface SegmentCountTilesProps {
  query: ApiQuery<OutputOf<typeof campaignsApi.countSegment>>;
}

export function SegmentCountTiles({ query: { data, error } }: SegmentCountTilesProps) {
  const { t } = useTranslation('campaigns');
  const formatCount = (total?: number) =>
    total === undefined ? '…' : t('segment.count', { total });
  if (error) return <Notice tone="caution" message={describeError(error)} />;
  return (
    <Columns minWidth={140}>
      <FigureTile
        icon="people-outline"
        label={t('segment.customerCount')}
        value={formatCount(data?.customerCount)}
        caption={t('segment.customerHint')}
      />
      <FigureTile
        icon="mail-outline"
        color="brand"
        label={t('segment.reachableCount')}
        value={formatCount(data?.reachableCount)}
        caption={t('segment.reachableHint')}
      />
    </Columns>
  );
}
