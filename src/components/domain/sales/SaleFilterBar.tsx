/** The search box, the button that opens the filters, and a button to remove each active one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaleFilters } from '@persiana/contracts/sales';
import { IconAction, PillButton, Row, SearchBox, Stack } from '@/components/ui';
import { REMOVABLE_FILTERS, useSaleFilterOptions } from '@/hooks/sales/useSaleFilterOptions';
import { SaleFilterSheet } from './SaleFilterSheet';

interface SaleFilterBarProps {
  searchText: string;
  onChangeSearchText(text: string): void;
  filters: SaleFilters;
  onChange(changes: SaleFilters): void;
}

export function SaleFilterBar({
  searchText,
  onChangeSearchText,
  filters,
  onChange,
}: SaleFilterBarProps) {
  const { t } = useTranslation(['sales', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const options = useSaleFilterOptions(filters);
  const activeNames = REMOVABLE_FILTERS.filter((name) => filters[name] !== undefined);
  return (
    <>
      <Row>
        <Stack fill>
          <SearchBox label={t('search')} value={searchText} onChangeText={onChangeSearchText} />
        </Stack>
        <IconAction
          icon="options-outline"
          label={t('common:filters.title')}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {activeNames.length > 0 && (
        <Row wrap role="group" aria-label={t('common:filters.clear')}>
          {activeNames.map((name) => (
            <PillButton
              key={name}
              variant="secondary"
              icon="close"
              label={
                options[name].find(({ value }) => value === filters[name])?.label ??
                t(`filters.${name}`)
              }
              onPress={() => onChange({ [name]: undefined })}
            />
          ))}
        </Row>
      )}
      {isOpen && (
        <SaleFilterSheet
          filters={filters}
          options={options}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
