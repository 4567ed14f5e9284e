import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi } from '@persiana/contracts/crm';
import { isOpenStage } from '@persiana/domain/crm/stages';
import { OpportunitySheet } from '@/components/domain/crm/OpportunitySheet';
import { OpportunityView } from '@/components/domain/crm/OpportunityView';
import { Page, PillButton, QueryView } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { goBack } from '@/navigation/goBack';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export default function OpportunityScreen() {
  const { t } = useTranslation('crm');
  const { opportunityId } = useLocalSearchParams<{ opportunityId: string }>();
  const query = useApiQuery(crmApi.getOpportunity, { opportunityId });
  const opportunity = query.data;
  const [isEditing, setIsEditing] = useState(false);
  const deleteOpportunity = useSendCommand(crmApi.deleteOpportunity);
  const confirmDeletion = useAction(async (title: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { title }),
      message: t('opportunity.deleteBody'),
      confirmLabel: t('deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOpportunity({ opportunityId });
    goBack('/crm');
  });
  return (
    <Page
      isNarrow
      title={t('opportunity.title')}
      parent="/crm"
      permission="crm.manage"
      actions={
        opportunity && [
          {
            label: t('opportunity.edit'),
            icon: 'create-outline',
            onPress: () => setIsEditing(true),
          },
          {
            label: t('opportunity.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDeletion.run(opportunity.title),
          },
        ]
      }
      footer={
        opportunity &&
        isOpenStage(opportunity.stage) && (
          <PillButton
            variant={opportunity.quoteId ? 'secondary' : 'primary'}
            icon="document-text-outline"
            label={t(
              opportunity.quoteId ? 'opportunity.createAnotherQuote' : 'opportunity.createQuote',
            )}
            onPress={() =>
              router.push({
                pathname: '/quotes/new',
                params: { customerId: opportunity.customerId, opportunityId },
              })
            }
          />
        )
      }
    >
      <QueryView query={query}>{(loaded) => <OpportunityView opportunity={loaded} />}</QueryView>
      {isEditing && (
        <OpportunitySheet opportunity={opportunity} onClose={() => setIsEditing(false)} />
      )}
    </Page>
  );
}
