import type { Sequelize } from 'sequelize';
import { queryRows } from './db/scope';
import { INTEGRITY_CHECKS } from './moduleRegistry';

export interface IntegrityFault {
  check: string;
  row: object;
}

export async function findIntegrityFaults(sequelize: Sequelize): Promise<IntegrityFault[]> {
  const faults: IntegrityFault[] = [];
  for (const { name, mismatches } of INTEGRITY_CHECKS) {
    for (const row of await queryRows<object>(sequelize, mismatches)) {
      faults.push({ check: name, row });
    }
  }
  return faults;
}
