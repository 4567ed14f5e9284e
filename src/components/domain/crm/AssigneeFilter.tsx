import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';

interface AssigneeFilterProps {
  /** The user's own id, or undefined for the whole team. */
  value: string | undefined;
  onChange(userId: string | undefined): void;
}

export function AssigneeFilter(props: AssigneeFilterProps) {
  const { t } = useTranslation('crm');
  const { user } = useWorkspace();
  const options = [
    { value: undefined, label: t('scope.team') },
    { value: user.id, label: t('scope.own') },
  ];
  return <ChoiceChips label={t('scope.label')} options={options} {...props} />;
}
