/** The search, the scanner and the filters above the product list. */
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductFilter } from '@persiana/contracts/products';
import { PRODUCT_VIEWS } from '@persiana/contracts/productSchemas';
import {
  ChoiceChips,
  FieldFrame,
  IconAction,
  PillButton,
  Row,
  SearchBox,
  Stack,
  StatusTag,
} from '@/components/ui';
import { GROUP_KINDS, useProductGroups } from '@/hooks/products/useProductGroups';
import { FilterSheet } from '../../filters/FilterSheet';
import { ScanButton } from '../../scanner/ScanButton';
import { GroupSelectors } from '../GroupSelectors';

export type ListFilter = Omit<ProductFilter, 'branchId'> & { search: string };

interface ProductFilterBarProps {
  filter: ListFilter;
  onChange(filter: ListFilter): void;
}

export function ProductFilterBar({ filter, onChange }: ProductFilterBarProps) {
  const { t } = useTranslation(['products', 'common']);
  const groups = useProductGroups();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const clearFilters = () => onChange({ view: 'all', search: filter.search });
  const setSearch = (search: string) => onChange({ ...filter, search });
  const activeFilters = compact([
    filter.view !== 'all' && t(`views.${filter.view}`),
    ...GROUP_KINDS.map(
      ({ idField, listName }) => groups[listName].find(({ id }) => id === filter[idField])?.name,
    ),
  ]);
  return (
    <>
      <Row>
        <Stack fill>
          <SearchBox
            label={t('search')}
            placeholder={t('shortSearch')}
            value={filter.search}
            onChangeText={setSearch}
          />
        </Stack>
        <ScanButton onScan={setSearch} />
        <IconAction
          icon="options-outline"
          label={t('common:filters.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {activeFilters.length > 0 && (
        <Row justify="space-between">
          <StatusTag tone="info" icon="options-outline" label={activeFilters.join(' · ')} />
          <PillButton variant="text" label={t('common:filters.clear')} onPress={clearFilters} />
        </Row>
      )}
      {isSheetOpen && (
        <FilterSheet closeLabel={t('filters.apply')} onClear={clearFilters} onClose={closeSheet}>
          <FieldFrame label={t('filters.view')}>
            <ChoiceChips
              label={t('filters.view')}
              options={PRODUCT_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={filter.view}
              onChange={(view) => onChange({ ...filter, view })}
            />
          </FieldFrame>
          <GroupSelectors selection={filter} onChange={onChange} />
        </FilterSheet>
      )}
    </>
  );
}
