import { DataTypes, type CreationOptional } from 'sequelize';
import type { GoodsReceiptDetail, PriceOffer } from '@persiana/contracts/purchasing';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Supplier extends BusinessOwnedModel<Supplier> {
  declare name: string;
  declare normalizedName: string;
  declare cuit: string | null;
  declare phone: string | null;
  declare email: string | null;
  declare note: string | null;
  declare isArchived: boolean;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Supplier, 'suppliers', {
  name: DataTypes.TEXT,
  normalizedName: DataTypes.TEXT,
  cuit: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  email: DataTypes.TEXT,
  note: DataTypes.TEXT,
  isArchived: DataTypes.BOOLEAN,
  version: DataTypes.INTEGER,
});

export class GoodsReceipt extends BusinessOwnedModel<GoodsReceipt> {
  declare branchId: string;
  declare supplierId: string | null;
  declare reference: string | null;
  declare lines: GoodsReceiptDetail['lines'];
  declare total: number;
  declare priceOffers: PriceOffer[];
  declare userId: string | null;
}

defineBusinessOwnedModel(GoodsReceipt, 'goods_receipts', {
  branchId: DataTypes.UUID,
  supplierId: DataTypes.UUID,
  reference: DataTypes.TEXT,
  lines: DataTypes.JSON,
  total: DataTypes.BIGINT,
  priceOffers: DataTypes.JSON,
  userId: DataTypes.UUID,
});
