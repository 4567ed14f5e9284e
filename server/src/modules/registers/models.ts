import { DataTypes, type CreationOptional } from 'sequelize';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Register extends BusinessOwnedModel<Register> {
  declare branchId: string;
  declare userId: string;
  declare status: 'open' | 'closed';
  declare openingFloat: number;
  declare openedAt: CreationOptional<Date>;
  declare closedAt: Date | null;
}

defineBusinessOwnedModel(Register, 'registers', {
  branchId: DataTypes.UUID,
  userId: DataTypes.UUID,
  status: DataTypes.TEXT,
  openingFloat: DataTypes.BIGINT,
  openedAt: DataTypes.DATE,
  closedAt: DataTypes.DATE,
});
