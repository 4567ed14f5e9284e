import { isEqual, uniq } from 'es-toolkit';
import type { AuditEntity } from './auditEvents';
import { findAuditField } from './auditFields';

export type Snapshot = Record<string, unknown> | null;

/** The fields that differ between two snapshots of a record, in the user's words. */
export function describeChanges(entity: AuditEntity, before: Snapshot, after: Snapshot) {
  const keys = uniq([...Object.keys(after ?? {}), ...Object.keys(before ?? {})]);
  return keys.flatMap((key) => {
    const field = findAuditField(entity, key);
    const [oldValue = null, newValue = null] = [before?.[key], after?.[key]];
    if (!field || isEqual(oldValue, newValue)) return [];
    const formatValue = (value: unknown) => (value === null ? null : field.format(value) || null);
    return [{ field: field.label, before: formatValue(oldValue), after: formatValue(newValue) }];
  });
}
