/** Adds a task, or edits the one given. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { crmApi, taskFieldsSchema, type TaskDetail } from '@persiana/contracts/crm';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { DateField, FormSheet, TextField } from '@/components/forms';
import { ChoiceChips } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CustomerField } from '../customers/CustomerField';
import { AssigneeField } from './AssigneeField';
import { DeleteTaskButton } from './DeleteTaskButton';

export type TaskLink = { customerId: string } | { opportunityId: string };

interface TaskSheetProps {
  task?: TaskDetail;
  /** What a new task is about. */
  link?: TaskLink;
  onClose(): void;
}

export function TaskSheet({ task, link, onClose }: TaskSheetProps) {
  const { t } = useTranslation('crm');
  const { user } = useWorkspace();
  const createTask = useSendCommand(crmApi.createTask);
  const updateTask = useSendCommand(crmApi.updateTask);
  const today = getBusinessDate();
  const form = useSchemaForm(taskFieldsSchema, {
    defaultValues: task ?? { ...link, dueDate: today, assigneeId: user.id },
    async onSubmit(fields) {
      if (task) await updateTask({ ...fields, taskId: task.id, version: task.version });
      else await createTask(fields);
      onClose();
    },
  });
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.edit' : 'tasks.add')}
      submitLabel={t('tasks.submit')}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('tasks.name')} />
      <DateField form={form} name="dueDate" label={t('tasks.dueDate')} />
      <ChoiceChips
        label={t('tasks.dueShortcuts.label')}
        value={dueDate}
        onChange={(date) =>
          form.setValue('dueDate', date, { shouldDirty: true, shouldValidate: true })
        }
        options={[
          { value: today, label: t('tasks.dueShortcuts.today') },
          { value: shiftDate(today, 1), label: t('tasks.dueShortcuts.tomorrow') },
          { value: shiftDate(today, 7), label: t('tasks.dueShortcuts.nextWeek') },
        ]}
      />
      <AssigneeField form={form} name="assigneeId" />
      {!link && !task?.opportunityId && (
        <CustomerField form={form} name="customerId" initialName={task?.customerName} isOptional />
      )}
      {task && <DeleteTaskButton task={task} onDeleted={onClose} />}
    </FormSheet>
  );
}
