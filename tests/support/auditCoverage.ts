import { findAuditField } from '@persiana/domain/audit/auditFields';

const ENUM_KEYS = ['status', 'kind', 'outcome', 'stage', 'reason', 'method'];

/** The recorded fields that the audit screen would omit, and the enum values it would show raw. */
export async function listUntranslatedAuditFields(pool) {
  const { rows } = await pool.query(
    `SELECT DISTINCT entity, key, CASE WHEN key = ANY ($1) THEN value END AS value
     FROM audit_events, LATERAL (VALUES (before), (after)) snapshots (snapshot), json_each_text(snapshot)`,
    [ENUM_KEYS],
  );
  return rows.filter(({ entity, key, value }) => {
    const field = findAuditField(entity, key);
    return !field || (/^[a-z]\w*$/.test(value ?? '') && field.format(value) === value);
  });
}
