/** The fields that an invitation and a user have in common. */
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Membership, membershipSchema } from '@persiana/contracts/team';
import { ROLE_LABELS, ROLES, type Role } from '@persiana/domain/access/permissions';
import { ChoiceField, RateField, TextField } from '@/components/forms';
import type { AppForm } from '@/hooks/useSchemaForm';
import { AssignmentsField } from './AssignmentsField';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

export function MembershipFields<Values extends z.input<typeof membershipSchema>>({
  form,
}: {
  form: AppForm<Values>;
}) {
  const { t } = useTranslation('team');
  const bindField = (name: keyof Membership) => ({ form, name: name as FieldPath<Values> });
  const role = useWatch({ control: form.control, name: bindField('role').name }) as Role;
  return (
    <>
      <TextField {...bindField('name')} label={t('form.name')} autoCapitalize="words" />
      <ChoiceField
        {...bindField('role')}
        label={t('form.role')}
        options={ROLE_OPTIONS}
        hint={t(`roleHints.${role}`)}
      />
      {role !== 'admin' && <AssignmentsField {...bindField('assignments')} />}
      <RateField
        {...bindField('commissionRate')}
        label={t('form.commission')}
        hint={t('form.commissionHint')}
      />
    </>
  );
}
