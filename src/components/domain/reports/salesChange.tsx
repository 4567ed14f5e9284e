import { useTranslation } from 'react-i18next';
import { formatRate } from '@persiana/domain/numbers/rate';
import { computeShare } from '@persiana/domain/reports/figures';
import { StatusTag } from '@/components/ui';

/** "+12,5 %", or null when there is nothing to compare with. */
export function formatChange(current: number, previous: number): string | null {
  const rate = computeShare(current - previous, previous);
  return rate === null ? null : `${current < previous ? '−' : '+'}${formatRate(Math.abs(rate))}`;
}

export function ChangeTag({ current, previous }: { current: number; previous: number }) {
  const { t } = useTranslation('reports');
  const label = formatChange(current, previous);
  if (label === null) return null;
  if (current === previous)
    return <StatusTag tone="neutral" icon="remove" label={t('sales.unchanged')} />;
  return current > previous ? (
    <StatusTag tone="good" icon="trending-up" label={label} />
  ) : (
    <StatusTag tone="caution" icon="trending-down" label={label} />
  );
}
