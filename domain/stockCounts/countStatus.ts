import { assertTransition, type TransitionTable } from '../transitions';

export const COUNT_STATUSES = ['counting', 'submitted', 'approved', 'cancelled'] as const;
export type CountStatus = (typeof COUNT_STATUSES)[number];

export const COUNT_STATUS_LABELS: Record<CountStatus, string> = {
  counting: 'En curso',
  submitted: 'Por aprobar',
  approved: 'Aprobado',
  cancelled: 'Descartado',
};

const COUNT_TRANSITIONS: TransitionTable<CountStatus> = {
  counting: ['submitted', 'cancelled'],
  submitted: ['counting', 'approved', 'cancelled'],
  approved: [],
  cancelled: [],
};

export function assertCountTransition(from: CountStatus, to: CountStatus): void {
  assertTransition(COUNT_TRANSITIONS, COUNT_STATUS_LABELS, from, to);
}
