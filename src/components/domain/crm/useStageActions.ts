import { useTranslation } from 'react-i18next';
import { crmApi, type OpportunityDetail } from '@persiana/contracts/crm';
import { STAGE_LABELS, STAGE_TRANSITIONS } from '@persiana/domain/crm/stages';
import type { MenuAction } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { STAGE_STYLES } from './StageTag';

/** One action for each stage that the opportunity can move to. */
export function useStageActions(opportunity: OpportunityDetail): MenuAction[] {
  const { t } = useTranslation('crm');
  const moveOpportunity = useAction(useSendCommand(crmApi.moveOpportunity));
  return STAGE_TRANSITIONS[opportunity.stage].map((stage) => ({
    label: t('opportunity.moveTo', { stage: STAGE_LABELS[stage] }),
    icon: STAGE_STYLES[stage].icon,
    onPress: () => moveOpportunity.run({ opportunityId: opportunity.id, stage }),
  }));
}
