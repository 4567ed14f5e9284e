import { RuleViolation } from './RuleViolation';

/** For each status, the statuses that may follow it. */
export type TransitionTable<Status extends string> = Record<Status, readonly Status[]>;

export function canTransition<Status extends string>(
  table: TransitionTable<Status>,
  from: Status,
  to: Status,
): boolean {
  return table[from].includes(to);
}

export function assertTransition<Status extends string>(
  table: TransitionTable<Status>,
  labels: Record<Status, string>,
  from: Status,
  to: Status,
): void {
  if (!canTransition(table, from, to)) {
    const message = `No se puede pasar de «${labels[from]}» a «${labels[to]}».`;
    throw new RuleViolation('invalid_transition', message);
  }
}
