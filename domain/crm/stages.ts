import type { TransitionTable } from '../transitions';

export const OPPORTUNITY_STAGES = ['lead', 'proposal', 'won', 'lost'] as const;
export type OpportunityStage = (typeof OPPORTUNITY_STAGES)[number];

export const STAGE_LABELS: Record<OpportunityStage, string> = {
  lead: 'Contacto',
  proposal: 'Propuesta',
  won: 'Ganada',
  lost: 'Perdida',
};

export const STAGE_TRANSITIONS: TransitionTable<OpportunityStage> = {
  lead: ['proposal', 'won', 'lost'],
  proposal: ['lead', 'won', 'lost'],
  won: ['proposal'],
  lost: ['lead', 'proposal', 'won'],
};

export function isOpenStage(stage: OpportunityStage): boolean {
  return stage === 'lead' || stage === 'proposal';
}
