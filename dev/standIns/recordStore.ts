import type { Pool } from 'pg';

/** What a stand-in remembers. It lives in the database, so it survives restarts and is shared. */
export interface RecordStore<Value> {
  get(key: string): Promise<Value | null>;
  /** The record with the greatest key that starts with `prefix`. */
  getLast(prefix: string): Promise<Value | null>;
  list(): Promise<Value[]>;
  /** False when the key already exists. */
  insert(key: string, value: Value): Promise<boolean>;
  update(key: string, value: Value): Promise<void>;
}

export async function createRecordTable(pool: Pool): Promise<void> {
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('persiana.stand_ins'));
    CREATE SCHEMA IF NOT EXISTS stand_ins;
    CREATE TABLE IF NOT EXISTS stand_ins.records (
      role text, key text COLLATE "C", value jsonb NOT NULL, PRIMARY KEY (role, key))`);
}

export function createRecordStore<Value>(pool: Pool, role: string): RecordStore<Value> {
  async function selectValues(clause: string, parameters: string[]): Promise<Value[]> {
    const { rows } = await pool.query<{ value: Value }>(
      `SELECT value FROM stand_ins.records WHERE role = $1 ${clause}`,
      [role, ...parameters],
    );
    return rows.map((row) => row.value);
  }

  return {
    get: async (key) => (await selectValues('AND key = $2', [key]))[0] ?? null,
    getLast: async (prefix) =>
      (await selectValues('AND key ^@ $2 ORDER BY key DESC LIMIT 1', [prefix]))[0] ?? null,
    list: () => selectValues('ORDER BY key', []),
    async insert(key, value) {
      const { rowCount } = await pool.query(
        'INSERT INTO stand_ins.records VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
        [role, key, JSON.stringify(value)],
      );
      return rowCount === 1;
    },
    async update(key, value) {
      await pool.query('UPDATE stand_ins.records SET value = $3 WHERE role = $1 AND key = $2', [
        role,
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
