import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PriceList } from '@persiana/contracts/priceLists';
import { PillButton } from '@/components/ui';
import type { ProductForm } from './productDraft';
import type { VariantGridEditor } from './useVariantGrid';
import { VariantPanel } from './VariantPanel';

/** Each edit of the grid mounts the panels again, which is slow with hundreds of inputs. */
const INITIAL_PANEL_COUNT = 12;

interface VariantListProps {
  form: ProductForm;
  rows: VariantGridEditor['rows'];
  priceLists: PriceList[];
}

export function VariantList({ form, rows, priceLists }: VariantListProps) {
  const { t } = useTranslation('products');
  const [showsAll, setShowsAll] = useState(false);
  const errors = useFormState({ control: form.control }).errors.variants;
  if (!showsAll && errors) setShowsAll(true);
  const visibleRows = showsAll ? rows : rows.slice(0, INITIAL_PANEL_COUNT);
  return (
    <>
      {visibleRows.map(({ key, ...row }, index) => (
        <VariantPanel
          key={key}
          form={form}
          index={index}
          priceLists={priceLists}
          hasDetailError={Boolean(errors?.[index]?.barcode ?? errors?.[index]?.listPrices)}
          {...row}
        />
      ))}
      {visibleRows.length < rows.length && (
        <PillButton
          variant="secondary"
          icon="chevron-down"
          label={t('variants.showAll', { total: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
