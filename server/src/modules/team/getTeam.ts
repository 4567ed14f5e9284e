import { Op } from 'sequelize';
import type { RequestContext } from '../../http/context';
import { User } from '../business';
import { BranchAssignment, Invitation } from './models';

export async function getTeam({ businessId }: RequestContext) {
  const [users, assignments, invitations] = await Promise.all([
    User.findAll({ where: { businessId }, order: [['isActive', 'DESC'], 'name'] }),
    BranchAssignment.findAll({ where: { businessId }, order: ['branchId'] }),
    Invitation.findAll({
      where: { businessId, expiresAt: { [Op.gt]: new Date() } },
      order: ['id'],
    }),
  ]);
  return {
    members: users.map(({ id, email, name, role, commissionRate, isActive, version }) => ({
      id,
      email,
      name,
      role,
      commissionRate,
      isActive,
      version,
      assignments: assignments
        .filter(({ userId }) => userId === id)
        .map((assignment) => ({ branchId: assignment.branchId, role: assignment.role })),
    })),
    invitations: invitations.map(({ id, email, expiresAt, membership: { name, role } }) => ({
      id,
      email,
      expiresAt,
      name,
      role,
    })),
  };
}
