import { DataTypes, type CreationOptional } from 'sequelize';
import type { AmountsByMethod } from '@persiana/domain/registers/reconciliation';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Register extends BusinessOwnedModel<Register> {
  declare branchId: string;
  declare userId: string;
  declare status: 'open' | 'closed';
  declare openingFloat: number;
  declare openedAt: CreationOptional<Date>;
  declare closedAt: Date | null;
  declare expected: AmountsByMethod | null;
  declare counted: AmountsByMethod | null;
  declare note: string | null;
  declare lateSaleCount: CreationOptional<number>;
  declare approverId: string | null;
  declare approvedAt: Date | null;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Register, 'registers', {
  branchId: DataTypes.UUID,
  userId: DataTypes.UUID,
  status: DataTypes.TEXT,
  openingFloat: DataTypes.BIGINT,
  openedAt: DataTypes.DATE,
  closedAt: DataTypes.DATE,
  expected: DataTypes.JSONB,
  counted: DataTypes.JSONB,
  note: DataTypes.TEXT,
  lateSaleCount: DataTypes.INTEGER,
  approverId: DataTypes.UUID,
  approvedAt: DataTypes.DATE,
  version: DataTypes.INTEGER,
});
