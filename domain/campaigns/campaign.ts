import type { TransitionTable } from '../transitions';

export const CAMPAIGN_STATUSES = ['draft', 'sending', 'sent', 'stopped'] as const;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];

export const CAMPAIGN_STATUS_LABELS: Record<CampaignStatus, string> = {
  draft: 'Borrador',
  sending: 'Enviando',
  sent: 'Enviada',
  stopped: 'Detenida',
};

/** A sent campaign starts sending again only to retry its failed messages. */
export const CAMPAIGN_TRANSITIONS: TransitionTable<CampaignStatus> = {
  draft: ['sending'],
  sending: ['sent', 'stopped'],
  sent: ['sending'],
  stopped: ['sending'],
};

export const DELIVERY_OUTCOMES = ['sent', 'failed', 'skipped'] as const;
export type DeliveryOutcome = (typeof DELIVERY_OUTCOMES)[number];

export const BALANCE_CONDITIONS = ['owes', 'overdue', 'settled', 'inFavor'] as const;
export type BalanceCondition = (typeof BALANCE_CONDITIONS)[number];
