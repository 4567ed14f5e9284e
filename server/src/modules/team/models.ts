import { DataTypes } from 'sequelize';
import type { Assignment, Membership } from '@persiana/contracts/team';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class BranchAssignment extends BusinessOwnedModel<BranchAssignment> {
  declare userId: string;
  declare branchId: string;
  declare role: Assignment['role'];
}

defineBusinessOwnedModel(BranchAssignment, 'branch_assignments', {
  userId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  role: DataTypes.TEXT,
});

export class Invitation extends BusinessOwnedModel<Invitation> {
  declare email: string;
  declare membership: Membership;
  declare expiresAt: Date;
}

defineBusinessOwnedModel(Invitation, 'invitations', {
  email: DataTypes.TEXT,
  membership: DataTypes.JSONB,
  expiresAt: DataTypes.DATE,
});
