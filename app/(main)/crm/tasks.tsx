import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { getTaskGroup, TASK_GROUPS } from '@persiana/domain/crm/tasks';
import { getBusinessDate } from '@persiana/domain/time';
import { AssigneeFilter } from '@/components/domain/crm/AssigneeFilter';
import { TaskRows } from '@/components/domain/crm/TaskRows';
import { TaskSheet } from '@/components/domain/crm/TaskSheet';
import {
  LoadMoreButton,
  MessageView,
  Page,
  PillButton,
  QueryView,
  Row,
  Section,
  ToggleChip,
} from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

export default function TaskListScreen() {
  const { t } = useTranslation('crm');
  const [assigneeId, setAssigneeId] = useState<string>();
  const [isDone, setIsDone] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const query = usePagedQuery(crmApi.listTasks, { assigneeId, isDone });
  const today = getBusinessDate();
  const tasksByGroup = groupBy(query.data ?? [], (task) => getTaskGroup(task, today));
  return (
    <Page
      isNarrow
      title={t('tasks.title')}
      parent="/crm"
      permission="crm.manage"
      actions={[{ label: t('tasks.add'), icon: 'add', onPress: () => setIsAdding(true) }]}
    >
      <Row wrap justify="space-between">
        <AssigneeFilter value={assigneeId} onChange={setAssigneeId} />
        <ToggleChip
          label={t('tasks.groups.done')}
          isSelected={isDone}
          onPress={() => setIsDone(!isDone)}
        />
      </Row>
      <QueryView query={query}>
        {(tasks) =>
          tasks.length > 0 ? (
            TASK_GROUPS.filter((group) => group in tasksByGroup).map((group) => (
              <Section key={group} title={t(`tasks.groups.${group}`)}>
                <TaskRows tasks={tasksByGroup[group]} />
              </Section>
            ))
          ) : (
            <MessageView
              icon="checkbox-outline"
              title={t(isDone ? 'tasks.emptyDone' : 'tasks.empty')}
              body={t('tasks.emptyBody')}
            >
              <PillButton
                icon="add"
                label={t('tasks.addFirst')}
                onPress={() => setIsAdding(true)}
              />
            </MessageView>
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
      {isAdding && <TaskSheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
