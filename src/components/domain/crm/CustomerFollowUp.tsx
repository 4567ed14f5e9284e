/** A customer's tasks and opportunities, on their profile. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, IconAction, PagedTable, Panel, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { LinkedTasksSection } from './LinkedTasksSection';
import { OpportunitySheet } from './OpportunitySheet';
import { StageTag } from './StageTag';

export function CustomerFollowUp({ customerId }: { customerId: string }) {
  const { t } = useTranslation('crm');
  const query = usePagedQuery(crmApi.listOpportunities, { customerId });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <LinkedTasksSection link={{ customerId }} />
      <Section
        title={t('pipeline.title')}
        action={
          <IconAction
            variant="tinted"
            icon="add"
            label={t('opportunity.add')}
            onPress={() => setIsAdding(true)}
          />
        }
      >
        <PagedTable
          query={query}
          empty={
            <Panel>
              <AppText color="muted">{t('opportunity.none')}</AppText>
            </Panel>
          }
          onPressItem={({ id }) => router.push(`/crm/${id}`)}
          columns={[
            { title: t('opportunity.title'), flex: 2.5, render: ({ title }) => title },
            {
              title: t('pipeline.stage'),
              noWrap: true,
              render: ({ stage }) => <StageTag stage={stage} />,
            },
            {
              title: t('opportunity.amount'),
              isNumeric: true,
              render: ({ value }) => formatMoney(value),
            },
          ]}
          describeItem={({ title, ownerName, value, stage }) => ({
            title,
            subtitle: ownerName,
            value: formatMoney(value),
            status: <StageTag stage={stage} />,
          })}
        />
      </Section>
      {isAdding && <OpportunitySheet customerId={customerId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
