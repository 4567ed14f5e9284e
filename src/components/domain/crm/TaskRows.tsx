/** Tasks with a button that completes each. Pressing one edits it. */
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi, type TaskDetail } from '@persiana/contracts/crm';
import { getTaskGroup } from '@persiana/domain/crm/tasks';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { IconAction, ListRow, RowPanel } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';
import { TaskSheet } from './TaskSheet';

function TaskRow({ task, onPress }: { task: TaskDetail; onPress(): void }) {
  const { t } = useTranslation('crm');
  const { title, isDone } = task;
  const setTaskDone = useSendCommand(crmApi.setTaskDone);
  const toggleDone = useAction(async () => {
    await setTaskDone({ taskId: task.id, isDone: !isDone });
    if (!isDone) showToast(t('tasks.completed'));
  });
  const date = formatDate(task.dueDate);
  const group = getTaskGroup(task, getBusinessDate());
  const dueTexts = {
    overdue: t('tasks.overdueSince', { date }),
    today: t('tasks.dueShortcuts.today'),
    later: date,
    done: date,
  };
  return (
    <ListRow
      title={title}
      subtitle={compact([task.customerName, `${dueTexts[group]} · ${task.assigneeName}`]).join(
        '\n',
      )}
      onPress={onPress}
      trailing={
        <IconAction
          variant="plain"
          icon={isDone ? 'checkbox' : 'square-outline'}
          label={t(isDone ? 'tasks.reopen' : 'tasks.complete', { title })}
          disabled={toggleDone.isPending}
          onPress={toggleDone.run}
        />
      }
    />
  );
}

export function TaskRows({ tasks }: { tasks: TaskDetail[] }) {
  const [editedTask, setEditedTask] = useState<TaskDetail | null>(null);
  return (
    <>
      <RowPanel>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} onPress={() => setEditedTask(task)} />
        ))}
      </RowPanel>
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}
