import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** An invitee who has a business listens to that business's event stream, not to the inviter's. */
export async function notifyInvitees(scope: TransactionScope, emails: string[]): Promise<void> {
  const invitees = await scope.query<{ businessId: string }>(sql`
    SELECT u.business_id FROM auth_identities i JOIN users u ON u.auth_id = i.id
    WHERE i.email = ANY(${emails}::text[]) AND u.is_active AND u.business_id IS NOT NULL`);
  for (const { businessId } of invitees) scope.enterBusiness(businessId).publish('team');
}
