/** The branches of a user, each with an optional role of its own. */
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BRANCH_ROLES, type Assignment } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { useFormField, type FieldBinding } from '@/components/forms';
import { Columns, FieldFrame, Row, SelectBox, ToggleChip } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';

export function AssignmentsField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation('team');
  const { branches } = useWorkspace();
  const { value, onChange, error } = useFormField(binding);
  const assignments: Assignment[] = value;
  const findAssignment = (id: string) => assignments.find(({ branchId }) => branchId === id);
  const listOthers = (id: string) => assignments.filter(({ branchId }) => branchId !== id);
  const assignRole = (branchId: string, role: Assignment['role']) =>
    onChange([...listOthers(branchId), { branchId, role }]);
  const offeredBranches = branches.filter(
    ({ id, isArchived }) => !isArchived || findAssignment(id),
  );
  const roleOptions = [
    { value: null, label: t('form.sameRole') },
    ...BRANCH_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] })),
  ];
  const showsRoles = assignments.length > 1 || assignments.some(({ role }) => role !== null);

  return (
    <>
      <FieldFrame label={t('form.branches')} error={error}>
        <Row wrap>
          {offeredBranches.map(({ id, name }) => (
            <ToggleChip
              key={id}
              label={name}
              isSelected={findAssignment(id) !== undefined}
              onPress={() => (findAssignment(id) ? onChange(listOthers(id)) : assignRole(id, null))}
            />
          ))}
        </Row>
      </FieldFrame>
      {showsRoles && (
        <Columns minWidth={160}>
          {branches
            .filter(({ id }) => findAssignment(id))
            .map(({ id, name }) => (
              <SelectBox
                key={id}
                label={t('form.roleAt', { branch: name })}
                options={roleOptions}
                value={findAssignment(id)?.role}
                onChange={(role) => assignRole(id, role)}
              />
            ))}
        </Columns>
      )}
    </>
  );
}
