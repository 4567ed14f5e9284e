import type { ReportFilters } from '@persiana/contracts/reports';
import type { Permission } from '@persiana/domain/access/permissions';
import { Stack } from '@/components/ui';
import { BranchFilter } from '../filters/BranchFilter';
import { PeriodFilter } from '../filters/PeriodFilter';

interface ReportFilterBarProps {
  permission: Permission;
  value: ReportFilters;
  onChange(filters: ReportFilters): void;
  hidesPeriod?: boolean;
}

export function ReportFilterBar({
  permission,
  value,
  onChange,
  hidesPeriod,
}: ReportFilterBarProps) {
  const { branchId, ...period } = value;
  return (
    <Stack gap="sm">
      {!hidesPeriod && (
        <PeriodFilter
          value={period}
          onChange={(nextPeriod) => onChange({ ...nextPeriod, branchId })}
        />
      )}
      <BranchFilter
        permission={permission}
        value={branchId}
        onChange={(nextBranchId) => onChange({ ...period, branchId: nextBranchId })}
      />
    </Stack>
  );
}
