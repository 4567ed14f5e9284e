import { useTranslation } from 'react-i18next';
import { crmApi, type TaskDetail } from '@persiana/contracts/crm';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function DeleteTaskButton({ task, onDeleted }: { task: TaskDetail; onDeleted(): void }) {
  const { t } = useTranslation('crm');
  const deleteTask = useSendCommand(crmApi.deleteTask);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { title: task.title }),
      message: t('tasks.deleteBody'),
      confirmLabel: t('deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTask({ taskId: task.id });
    onDeleted();
  });
  return (
    <PillButton
      variant="danger"
      icon="trash-outline"
      label={t('tasks.delete')}
      loading={confirmDeletion.isPending}
      onPress={confirmDeletion.run}
    />
  );
}
