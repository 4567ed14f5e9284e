import { STAGE_LABELS, type OpportunityStage } from '@persiana/domain/crm/stages';
import { StatusTag, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const STAGE_STYLES: Record<OpportunityStage, { tone: Tone; icon: IconName }> = {
  lead: { tone: 'info', icon: 'chatbubble-ellipses' },
  proposal: { tone: 'caution', icon: 'document-text' },
  won: { tone: 'good', icon: 'trophy' },
  lost: { tone: 'neutral', icon: 'close-circle' },
};

export function StageTag({ stage }: { stage: OpportunityStage }) {
  return <StatusTag label={STAGE_LABELS[stage]} {...STAGE_STYLES[stage]} />;
}
