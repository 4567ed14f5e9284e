import { useTranslation } from 'react-i18next';
import type { Period } from '@persiana/contracts/core/period';
import { STATUS_FILTERS, type StatusFilter } from '@persiana/contracts/documents';
import { getPresetPeriod } from '@persiana/domain/periods';
import { ChoiceChips, Section, SwitchRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { BranchFilter } from '../filters/BranchFilter';
import { FilterSheet } from '../filters/FilterSheet';
import { PeriodFilter } from '../filters/PeriodFilter';

export interface DocumentFilters {
  status?: StatusFilter;
  branchId?: string;
  customerId?: string;
  period?: Period;
}

interface DocumentFilterSheetProps {
  filters: DocumentFilters;
  onChange(filters: DocumentFilters): void;
  onClose(): void;
}

export function DocumentFilterSheet({ filters, onChange, onClose }: DocumentFilterSheetProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { branches } = useWorkspace();
  const changeFilters = (changes: DocumentFilters) => onChange({ ...filters, ...changes });
  return (
    <FilterSheet closeLabel={t('filters.apply')} onClear={() => onChange({})} onClose={onClose}>
      <Section title={t('filters.status')}>
        <ChoiceChips
          label={t('filters.status')}
          value={filters.status}
          onChange={(status) => changeFilters({ status })}
          options={[
            { value: undefined, label: t('filters.all') },
            ...STATUS_FILTERS.map((value) => ({ value, label: t(`statusFilters.${value}`) })),
          ]}
        />
      </Section>
      {branches.length > 1 && (
        <Section title={t('common:branch')}>
          <BranchFilter
            permission="documents.view"
            value={filters.branchId}
            onChange={(branchId) => changeFilters({ branchId })}
          />
        </Section>
      )}
      <SwitchRow
        label={t('filters.byDate')}
        value={filters.period !== undefined}
        onChange={(isOn) => changeFilters({ period: isOn ? getPresetPeriod('today') : undefined })}
      />
      {filters.period && (
        <PeriodFilter value={filters.period} onChange={(period) => changeFilters({ period })} />
      )}
    </FilterSheet>
  );
}
