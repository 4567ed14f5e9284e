import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { AssigneeFilter } from '@/components/domain/crm/AssigneeFilter';
import { OpportunitySheet } from '@/components/domain/crm/OpportunitySheet';
import { PipelineView } from '@/components/domain/crm/PipelineView';
import { MessageView, Page, PillButton, QueryView, Row } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function PipelineScreen() {
  const { t } = useTranslation('crm');
  const [ownerId, setOwnerId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const query = useApiQuery(crmApi.getPipeline, { ownerId });
  return (
    <Page
      title={t('title')}
      subtitle={t('pipeline.title')}
      parent="/more"
      permission="crm.manage"
      scrolls={false}
      actions={[{ label: t('opportunity.add'), icon: 'add', onPress: () => setIsAdding(true) }]}
    >
      <Row wrap justify="space-between">
        <AssigneeFilter value={ownerId} onChange={setOwnerId} />
        <PillButton
          variant="secondary"
          icon="checkbox-outline"
          label={t('tasks.title')}
          onPress={() => router.push('/crm/tasks')}
        />
      </Row>
      <QueryView query={query}>
        {({ stages }) =>
          stages.some(({ count }) => count > 0) ? (
            <PipelineView totals={stages} ownerId={ownerId} />
          ) : (
            <MessageView
              icon="funnel-outline"
              title={t('pipeline.empty')}
              body={t('pipeline.emptyBody')}
            >
              <PillButton
                icon="add"
                label={t('opportunity.addFirst')}
                onPress={() => setIsAdding(true)}
              />
            </MessageView>
          )
        }
      </QueryView>
      {isAdding && <OpportunitySheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
