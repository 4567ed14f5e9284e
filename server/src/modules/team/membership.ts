import type { Membership } from '@persiana/contracts/team';
import { ROLE_LABELS, type Role } from '@persiana/domain/access/permissions';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import type { User } from '../business';
import { BranchAssignment } from './models';

export async function applyMembership(scope: TransactionScope, user: User, membership: Membership) {
  const { businessId, transaction } = scope;
  const { name, role, commissionRate } = membership;
  user.set({ businessId, name, role, commissionRate, version: user.version + 1 });
  await user.save({ transaction });

  // An administrator has every branch, future ones included.
  const assignments = role === 'admin' ? [] : membership.assignments;
  await BranchAssignment.destroy({ where: { userId: user.id }, transaction });
  await BranchAssignment.bulkCreate(
    assignments.map((assignment) => ({ ...assignment, businessId, userId: user.id })),
    { transaction },
  );
  scope.publish('team');
}

/** A user's present state, as the audit log records it. */
export async function snapshotMember(scope: TransactionScope, user: User) {
  const branches = await scope.query<{ name: string; role: Role | null }>(sql`
    SELECT b.name, a.role FROM branch_assignments a JOIN branches b ON b.id = a.branch_id
    WHERE a.user_id = ${user.id} ORDER BY b.id`);
  const { name, email, role, commissionRate, isActive } = user;
  const branchNames = branches.map((branch) =>
    branch.role ? `${branch.name} (${ROLE_LABELS[branch.role]})` : branch.name,
  );
  return { name, email, role, commissionRate, isActive, branchNames };
}
