import type { TransitionTable } from '../transitions';

export const AFFILIATION_STATUSES = ['pending', 'active', 'declined', 'ended'] as const;
export type AffiliationStatus = (typeof AFFILIATION_STATUSES)[number];

export const AFFILIATION_STATUS_LABELS: Record<AffiliationStatus, string> = {
  pending: 'Pendiente',
  active: 'Activa',
  declined: 'Rechazada',
  ended: 'Terminada',
};

/** Two businesses keep one affiliation, so a new request reopens a closed one. */
export const AFFILIATION_TRANSITIONS: TransitionTable<AffiliationStatus> = {
  pending: ['active', 'declined', 'ended'],
  active: ['ended'],
  declined: ['pending'],
  ended: ['pending'],
};
