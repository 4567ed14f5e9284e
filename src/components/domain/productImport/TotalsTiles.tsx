import { useTranslation } from 'react-i18next';
import type { ImportTotals } from '@persiana/contracts/productImport';
import { Columns, FigureTile } from '@/components/ui';

export function TotalsTiles({ createdCount, updatedCount, unchangedCount, errors }: ImportTotals) {
  const { t } = useTranslation('productImport');
  const formatCount = (total: number) => t('totals.count', { total });
  return (
    <Columns minWidth={140}>
      <FigureTile
        label={t('totals.created')}
        icon="add-circle-outline"
        value={formatCount(createdCount)}
      />
      <FigureTile
        label={t('totals.updated')}
        icon="sync-outline"
        value={formatCount(updatedCount)}
      />
      <FigureTile
        label={t('totals.unchanged')}
        icon="remove-circle-outline"
        value={formatCount(unchangedCount)}
      />
      <FigureTile
        label={t('totals.skipped')}
        icon="alert-circle-outline"
        color={errors.length > 0 ? 'bad' : undefined}
        value={formatCount(errors.length)}
      />
    </Columns>
  );
}
