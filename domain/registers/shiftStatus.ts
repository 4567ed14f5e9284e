import type { TransitionTable } from '../transitions';

export const SHIFT_STATUSES = ['open', 'closed', 'approved'] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const SHIFT_STATUS_LABELS: Record<ShiftStatus, string> = {
  open: 'Abierta',
  closed: 'Por aprobar',
  approved: 'Aprobada',
};

/** A sale that arrives late takes an approved shift back to closed. */
export const SHIFT_TRANSITIONS: TransitionTable<ShiftStatus> = {
  open: ['closed'],
  closed: ['approved'],
  approved: ['closed'],
};
