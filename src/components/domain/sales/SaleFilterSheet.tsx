import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaleFilters } from '@persiana/contracts/sales';
import { Columns, ListRow, RowPanel, SelectBox } from '@/components/ui';
import {
  REMOVABLE_FILTERS,
  SELECTABLE_FILTERS,
  type SaleFilterOptions,
} from '@/hooks/sales/useSaleFilterOptions';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { FilterSheet } from '../filters/FilterSheet';
import { VariantSearchSheet } from '../products/VariantSearchSheet';

const NO_FILTERS = Object.fromEntries(REMOVABLE_FILTERS.map((name) => [name, undefined]));

interface SaleFilterSheetProps {
  filters: SaleFilters;
  options: SaleFilterOptions;
  onChange(changes: SaleFilters): void;
  onClose(): void;
}

export function SaleFilterSheet({ filters, options, onChange, onClose }: SaleFilterSheetProps) {
  const { t } = useTranslation('sales');
  const [openPicker, setOpenPicker] = useState<'customerId' | 'productId' | null>(null);

  function applyPick(changes: SaleFilters): void {
    setOpenPicker(null);
    onChange(changes);
  }

  return (
    <FilterSheet
      closeLabel={t('filters.apply')}
      onClear={() => onChange(NO_FILTERS)}
      onClose={onClose}
    >
      <Columns minWidth={160}>
        {SELECTABLE_FILTERS.map((name) => (
          <SelectBox<string | number | undefined>
            key={name}
            label={t(`filters.${name}`)}
            options={[{ value: undefined, label: t('filters.any') }, ...options[name]]}
            value={filters[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </Columns>
      <RowPanel>
        <ListRow
          icon="person-outline"
          title={t('filters.customerId')}
          subtitle={options.customerId[0]?.label ?? t('filters.any')}
          onPress={() => setOpenPicker('customerId')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('filters.productId')}
          subtitle={options.productId[0]?.label ?? t('filters.any')}
          onPress={() => setOpenPicker('productId')}
        />
      </RowPanel>
      {openPicker === 'customerId' && (
        <CustomerPickerSheet
          onPick={({ id }) => applyPick({ customerId: id })}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'productId' && (
        <VariantSearchSheet
          onPick={({ productId }) => applyPick({ productId })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </FilterSheet>
  );
}
