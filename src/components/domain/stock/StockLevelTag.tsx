import { useTranslation } from 'react-i18next';
import type { StockSummary } from '@persiana/contracts/stock';
import { StatusTag } from '@/components/ui';

/** Shows nothing while there is enough stock. */
export function StockLevelTag({ available, isLow }: Pick<StockSummary, 'available' | 'isLow'>) {
  const { t } = useTranslation('stock');
  if (available <= 0) return <StatusTag tone="bad" label={t('level.none')} />;
  return isLow ? <StatusTag tone="caution" label={t('level.low')} /> : null;
}
