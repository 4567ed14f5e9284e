import { DataTypes, type CreationOptional } from 'sequelize';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { PriceListKind } from '@persiana/domain/pricing/priceLists';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../../db/model';

export class PriceListRow extends BusinessOwnedModel<PriceListRow> {
  declare name: string;
  declare kind: PriceListKind;
  declare baseListId: string | null;
  declare adjustmentRate: Rate;
  declare isForCounter: boolean;
  declare isArchived: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(PriceListRow, 'price_lists', {
  name: DataTypes.TEXT,
  kind: DataTypes.TEXT,
  baseListId: DataTypes.UUID,
  adjustmentRate: DataTypes.INTEGER,
  isForCounter: DataTypes.BOOLEAN,
  isArchived: DataTypes.BOOLEAN,
  version: DataTypes.INTEGER,
});
