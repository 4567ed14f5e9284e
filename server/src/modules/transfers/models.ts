import { DataTypes, type CreationOptional } from 'sequelize';
import type { TransferStatus } from '@persiana/domain/transfers/transferStatus';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Transfer extends BusinessOwnedModel<Transfer> {
  declare number: number;
  declare fromBranchId: string;
  declare toBranchId: string;
  declare status: TransferStatus;
  declare note: string | null;
  declare deliveryNoteId: string | null;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Transfer, 'transfers', {
  number: DataTypes.INTEGER,
  fromBranchId: DataTypes.UUID,
  toBranchId: DataTypes.UUID,
  status: DataTypes.TEXT,
  note: DataTypes.TEXT,
  deliveryNoteId: DataTypes.UUID,
  version: DataTypes.INTEGER,
});
