/** For the dashboard: the user's overdue tasks and those for today. Renders nothing if there are none. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { getBusinessDate } from '@persiana/domain/time';
import { PillButton, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { TaskRows } from './TaskRows';

const MAX_LISTED_TASKS = 5;

export function DueTasksSection() {
  const { t } = useTranslation('crm');
  const { user } = useWorkspace();
  const isPermitted = usePermission('crm.manage');
  const { data: tasks } = usePagedQuery(
    crmApi.listTasks,
    { assigneeId: user.id, dueBy: getBusinessDate() },
    { enabled: isPermitted },
  );
  if (!isPermitted || !tasks?.length) return null;
  return (
    <Section
      title={t('tasks.due')}
      action={
        <PillButton
          variant="text"
          label={t('tasks.showAll')}
          onPress={() => router.push('/crm/tasks')}
        />
      }
    >
      <TaskRows tasks={tasks.slice(0, MAX_LISTED_TASKS)} />
    </Section>
  );
}
