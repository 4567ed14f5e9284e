/** Narrows a list to one of the branches where the user has `permission`. Undefined means all. */
import { useTranslation } from 'react-i18next';
import { hasPermission, type Permission } from '@persiana/domain/access/permissions';
import { ChoiceChips } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';

interface BranchFilterProps {
  permission: Permission;
  value: string | undefined;
  onChange(branchId: string | undefined): void;
}

export function BranchFilter({ permission, value, onChange }: BranchFilterProps) {
  const { t } = useTranslation();
  const branches = useWorkspace().branches.filter(({ role }) => hasPermission(role, permission));
  if (branches.length < 2) return null;
  const options = [
    { value: undefined, label: t('allBranches') },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ChoiceChips scrolls label={t('branch')} options={options} value={value} onChange={onChange} />
  );
}
