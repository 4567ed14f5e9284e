import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import type { Role } from '@persiana/domain/access/permissions';
import type { SellerVatCondition } from '@persiana/domain/tax/vatCondition';
import {
  BusinessOwnedModel,
  defineBusinessOwnedModel,
  defineModel,
  generateId,
} from '../../db/model';

export class Business extends Model<InferAttributes<Business>, InferCreationAttributes<Business>> {
  declare id: string;
  declare name: string;
  declare legalName: string | null;
  declare fiscalAddress: string | null;
  declare cuit: string;
  declare vatCondition: SellerVatCondition;
  declare grossIncomeNumber: string | null;
  declare activityStartDate: string | null;
  declare logoImageId: string | null;
  declare posNumber: number;
  declare issuesAToMonotributo: boolean | null;
  declare showsVatTransparency: boolean | null;
  declare identificationThreshold: CreationOptional<number>;
  declare plan: CreationOptional<string>;
  declare allowsNegativeStock: CreationOptional<boolean>;
  declare maxDiscountRate: CreationOptional<number>;
  declare version: CreationOptional<number>;
}

defineModel(Business, 'businesses', {
  id: { type: DataTypes.UUID, primaryKey: true },
  name: DataTypes.TEXT,
  legalName: DataTypes.TEXT,
  fiscalAddress: DataTypes.TEXT,
  cuit: DataTypes.TEXT,
  vatCondition: DataTypes.TEXT,
  grossIncomeNumber: DataTypes.TEXT,
  activityStartDate: DataTypes.DATEONLY,
  logoImageId: DataTypes.UUID,
  posNumber: DataTypes.INTEGER,
  issuesAToMonotributo: DataTypes.BOOLEAN,
  showsVatTransparency: DataTypes.BOOLEAN,
  identificationThreshold: DataTypes.BIGINT,
  plan: DataTypes.TEXT,
  allowsNegativeStock: DataTypes.BOOLEAN,
  maxDiscountRate: DataTypes.INTEGER,
  version: DataTypes.INTEGER,
});

export class Branch extends BusinessOwnedModel<Branch> {
  declare name: string;
  declare address: string;
  declare posNumber: number | null;
  declare isArchived: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Branch, 'branches', {
  name: DataTypes.TEXT,
  address: DataTypes.TEXT,
  posNumber: DataTypes.INTEGER,
  isArchived: DataTypes.BOOLEAN,
  version: DataTypes.INTEGER,
});

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  declare authId: string;
  declare businessId: string | null;
  declare email: string;
  declare name: string;
  declare role: Role;
  declare commissionRate: CreationOptional<number>;
  declare isActive: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
}

defineModel(User, 'users', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: generateId },
  authId: DataTypes.UUID,
  businessId: DataTypes.UUID,
  email: DataTypes.TEXT,
  name: DataTypes.TEXT,
  role: DataTypes.TEXT,
  commissionRate: DataTypes.INTEGER,
  isActive: DataTypes.BOOLEAN,
  version: DataTypes.INTEGER,
});
