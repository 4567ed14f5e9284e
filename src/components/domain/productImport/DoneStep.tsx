import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ImportTotals } from '@persiana/contracts/productImport';
import { hasStockFigures } from '@persiana/domain/productImport/importedProduct';
import type { ProductReading } from '@persiana/domain/productImport/readProducts';
import { Notice, PillButton } from '@/components/ui';
import { RowIssueSections } from '../spreadsheets';
import { ImportPage } from './ImportPage';
import { NegativeStockOffer } from './NegativeStockOffer';
import { TotalsTiles } from './TotalsTiles';

interface DoneStepProps {
  reading: ProductReading;
  totals: ImportTotals;
}

export function DoneStep({ reading, totals }: DoneStepProps) {
  const { t } = useTranslation('productImport');
  const errors = [...totals.errors, ...reading.errors];
  return (
    <ImportPage
      step="done"
      actions={
        <PillButton
          fill
          label={t('done.showProducts')}
          onPress={() => router.dismissTo('/products')}
        />
      }
    >
      <Notice
        tone="good"
        message={t('done.summary', { count: totals.createdCount + totals.updatedCount })}
      />
      <TotalsTiles {...totals} errors={errors} />
      {!hasStockFigures(reading.products) && totals.createdCount > 0 && <NegativeStockOffer />}
      <RowIssueSections errors={errors} warnings={reading.warnings} />
    </ImportPage>
  );
}
