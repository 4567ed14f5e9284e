import { DataTypes, type CreationOptional } from 'sequelize';
import type { CountStatus } from '@persiana/domain/stockCounts/countStatus';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class StockCount extends BusinessOwnedModel<StockCount> {
  declare branchId: string;
  declare status: CountStatus;
  declare startedBy: string;
  declare startedAt: CreationOptional<Date>;
  declare approvedBy: string | null;
  declare approvedAt: Date | null;
}

defineBusinessOwnedModel(StockCount, 'stock_counts', {
  branchId: DataTypes.UUID,
  status: DataTypes.TEXT,
  startedBy: DataTypes.UUID,
  startedAt: DataTypes.DATE,
  approvedBy: DataTypes.UUID,
  approvedAt: DataTypes.DATE,
});
