/** The open tasks of a customer or an opportunity. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { AppText, IconAction, LoadMoreButton, Panel, QueryView, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { TaskRows } from './TaskRows';
import { TaskSheet, type TaskLink } from './TaskSheet';

export function LinkedTasksSection({ link }: { link: TaskLink }) {
  const { t } = useTranslation('crm');
  const query = usePagedQuery(crmApi.listTasks, link);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title={t('tasks.title')}
      action={
        <IconAction
          variant="tinted"
          icon="add"
          label={t('tasks.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryView query={query}>
        {(tasks) =>
          tasks.length > 0 ? (
            <TaskRows tasks={tasks} />
          ) : (
            <Panel>
              <AppText color="muted">{t('tasks.none')}</AppText>
            </Panel>
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
      {isAdding && <TaskSheet link={link} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
