import { useTranslation } from 'react-i18next';
import { teamApi } from '@persiana/contracts/team';
import { hasPermission } from '@persiana/domain/access/permissions';
import {
  AUDIT_ACTION_LABELS,
  AUDIT_ACTIONS,
  AUDIT_ENTITIES,
  AUDIT_ENTITY_LABELS,
  type AuditAction,
  type AuditEntity,
} from '@persiana/domain/audit/auditEvents';
import { SelectBox } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { FilterSheet } from '../filters/FilterSheet';

export interface AuditFilters {
  userId?: string;
  branchId?: string;
  action?: AuditAction;
  entity?: AuditEntity;
}

interface AuditFilterSheetProps {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
  onClose(): void;
}

const ACTION_OPTIONS = AUDIT_ACTIONS.map((value) => ({ value, label: AUDIT_ACTION_LABELS[value] }));
const ENTITY_OPTIONS = AUDIT_ENTITIES.map((value) => ({
  value,
  label: AUDIT_ENTITY_LABELS[value],
})).sort((left, right) => left.label.localeCompare(right.label));

function toOption({ id, name }: { id: string; name: string }) {
  return { value: id, label: name };
}

export function AuditFilterSheet({ filters, onChange, onClose }: AuditFilterSheetProps) {
  const { t } = useTranslation('audit');
  const branches = useWorkspace().branches.filter(({ role }) => hasPermission(role, 'audit.view'));
  const users = useApiQuery(teamApi.listColleagues, {}).data?.items ?? [];
  const fields = [
    { name: 'userId', label: t('user'), options: users.map(toOption) },
    { name: 'action', label: t('action'), options: ACTION_OPTIONS },
    { name: 'entity', label: t('entity'), options: ENTITY_OPTIONS },
    { name: 'branchId', label: t('branch'), options: branches.map(toOption) },
  ] as const;

  return (
    <FilterSheet closeLabel={t('showResults')} onClear={() => onChange({})} onClose={onClose}>
      {fields.map(({ name, label, options }) => (
        <SelectBox
          key={name}
          label={label}
          options={[{ value: undefined, label: t('any') }, ...options]}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </FilterSheet>
  );
}
