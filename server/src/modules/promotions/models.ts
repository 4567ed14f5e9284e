import { DataTypes, type CreationOptional } from 'sequelize';
import type { PromotionRecord } from '@persiana/contracts/promotions';
import type { Promotion, PromotionBenefit } from '@persiana/domain/pricing/promotions';
import type { PaymentMethod } from '@persiana/domain/sales/payments';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class PromotionRow extends BusinessOwnedModel<PromotionRow> {
  declare name: string;
  declare benefit: PromotionBenefit;
  declare code: string | null;
  declare startsAt: Date | null;
  declare endsAt: Date | null;
  declare productIds: string[];
  declare categoryIds: string[];
  declare weekdays: number[];
  declare paymentMethods: PaymentMethod[];
  declare maxUses: number | null;
  declare useCount: CreationOptional<number>;
  declare isActive: boolean;
  declare isArchived: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(PromotionRow, 'promotions', {
  name: DataTypes.TEXT,
  benefit: DataTypes.JSONB,
  code: DataTypes.TEXT,
  startsAt: DataTypes.DATE,
  endsAt: DataTypes.DATE,
  productIds: DataTypes.ARRAY(DataTypes.UUID),
  categoryIds: DataTypes.ARRAY(DataTypes.UUID),
  weekdays: DataTypes.ARRAY(DataTypes.INTEGER),
  paymentMethods: DataTypes.ARRAY(DataTypes.TEXT),
  maxUses: DataTypes.INTEGER,
  useCount: DataTypes.INTEGER,
  isActive: DataTypes.BOOLEAN,
  isArchived: DataTypes.BOOLEAN,
  version: DataTypes.INTEGER,
});

export function toPromotion(row: PromotionRow): Promotion {
  return {
    id: row.id,
    name: row.name,
    benefit: row.benefit,
    startsAt: row.startsAt?.toISOString() ?? null,
    endsAt: row.endsAt?.toISOString() ?? null,
    productIds: row.productIds,
    categoryIds: row.categoryIds,
    weekdays: row.weekdays,
    paymentMethods: row.paymentMethods,
  };
}

export function toPromotionRecord(row: PromotionRow): PromotionRecord {
  const { code, maxUses, useCount, isActive, version } = row;
  return { ...toPromotion(row), code, maxUses, useCount, isActive, version };
}
