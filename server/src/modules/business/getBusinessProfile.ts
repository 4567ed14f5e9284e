import { businessSchema, type BusinessProfile } from '@persiana/contracts/business';
import { camelizeKeys, type Scope } from '../../db/scope';
import { sql } from '../../db/sql';

export function parseBusinessRow(row: Record<string, unknown>): BusinessProfile {
  return businessSchema.parse(camelizeKeys(row));
}

/** For jobs and store pages. A request already has this as `context.business`. */
export async function getBusinessProfile(scope: Scope): Promise<BusinessProfile> {
  const [row] = await scope.query(sql`SELECT * FROM businesses WHERE id = ${scope.businessId}`);
  return businessSchema.parse(row);
}
