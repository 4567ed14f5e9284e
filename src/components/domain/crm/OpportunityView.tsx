import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { OpportunityDetail } from '@persiana/contracts/crm';
import { isOpenStage } from '@persiana/domain/crm/stages';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { AppText, DetailRow, ListRow, Panel, RowPanel, Section } from '@/components/ui';
import { LinkedTasksSection } from './LinkedTasksSection';
import { StageTag } from './StageTag';
import { useStageActions } from './useStageActions';

export function OpportunityView({ opportunity }: { opportunity: OpportunityDetail }) {
  const { t } = useTranslation('crm');
  const { id, stage, customerId, quoteId, notes } = opportunity;
  const stageActions = useStageActions(opportunity);
  return (
    <>
      <Panel>
        <AppText variant="heading">{opportunity.title}</AppText>
        <DetailRow
          label={t('opportunity.amount')}
          variant="figure"
          value={formatMoney(opportunity.value)}
        />
        <DetailRow label={t('pipeline.stage')} value={<StageTag stage={stage} />} />
        <DetailRow
          label={t('opportunity.since')}
          value={formatDate(getBusinessDate(opportunity.stageChangedAt))}
        />
        <DetailRow label={t('assignee')} value={opportunity.ownerName} />
        {notes ? <AppText selectable>{notes}</AppText> : null}
      </Panel>
      <RowPanel>
        <ListRow
          icon="person-outline"
          title={opportunity.customerName}
          onPress={() => router.push(`/customers/${customerId}`)}
        />
        {quoteId ? (
          <ListRow
            icon="document-text-outline"
            title={t('opportunity.openQuote')}
            subtitle={isOpenStage(stage) ? t('opportunity.quoteHint') : null}
            onPress={() => router.push(`/documents/${quoteId}`)}
          />
        ) : null}
      </RowPanel>
      <LinkedTasksSection link={{ opportunityId: id }} />
      <Section title={t('opportunity.move')}>
        <RowPanel>
          {stageActions.map(({ label, icon, onPress }) => (
            <ListRow key={label} icon={icon} title={label} onPress={onPress} />
          ))}
        </RowPanel>
      </Section>
    </>
  );
}
