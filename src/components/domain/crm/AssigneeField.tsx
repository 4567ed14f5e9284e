import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { SelectField, type FieldBinding } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export function AssigneeField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation('crm');
  const { user } = useWorkspace();
  const assignees = useApiQuery(crmApi.listAssignees, {}).data?.items ?? [user];
  const options = assignees.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...binding} label={t('assignee')} options={options} />;
}
