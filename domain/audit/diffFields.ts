import { isEqual, pick } from 'es-toolkit';

/** The fields of `changes` that differ from `current`, as audit snapshots. Null when none does. */
export function diffFields<Row extends object>(current: Row, changes: Partial<Row>) {
  const fields = Object.keys(changes) as (keyof Row)[];
  const changedFields = fields.filter((field) => !isEqual(changes[field], current[field]));
  if (changedFields.length === 0) return null;
  return { before: pick(current, changedFields), after: pick(changes, changedFields) };
}
