import { DataTypes, type CreationOptional } from 'sequelize';
import type { CollectionMethod } from '@persiana/domain/accounts/entries';
import type { BuyerVatCondition } from '@persiana/domain/tax/vatCondition';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Customer extends BusinessOwnedModel<Customer> {
  declare name: string;
  declare cuit: string | null;
  declare dni: string | null;
  declare vatCondition: BuyerVatCondition;
  declare address: string | null;
  declare email: string | null;
  declare phone: string | null;
  declare tags: string[];
  declare notes: string | null;
  declare priceListId: string | null;
  declare hasOptedIn: boolean;
  declare unsubscribedAt: Date | null;
  declare creditLimit: CreationOptional<number>;
  declare paymentTermDays: CreationOptional<number>;
  declare balance: CreationOptional<number>;
  declare isArchived: CreationOptional<boolean>;
  declare mergedIntoId: string | null;
  declare nameKey: string;
  declare dniKey: string | null;
  declare phoneKey: string | null;
  declare searchText: string;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Customer, 'customers', {
  name: DataTypes.TEXT,
  cuit: DataTypes.TEXT,
  dni: DataTypes.TEXT,
  vatCondition: DataTypes.TEXT,
  address: DataTypes.TEXT,
  email: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  notes: DataTypes.TEXT,
  priceListId: DataTypes.UUID,
  hasOptedIn: DataTypes.BOOLEAN,
  unsubscribedAt: DataTypes.DATE,
  creditLimit: DataTypes.BIGINT,
  paymentTermDays: DataTypes.INTEGER,
  balance: DataTypes.BIGINT,
  isArchived: DataTypes.BOOLEAN,
  mergedIntoId: DataTypes.UUID,
  nameKey: DataTypes.TEXT,
  dniKey: DataTypes.TEXT,
  phoneKey: DataTypes.TEXT,
  searchText: DataTypes.TEXT,
  version: DataTypes.INTEGER,
});

export class Collection extends BusinessOwnedModel<Collection> {
  declare branchId: string;
  declare customerId: string;
  declare userId: string;
  declare number: number;
  declare method: CollectionMethod;
  declare amount: number;
  declare reference: string | null;
  declare balanceAfter: number;
  declare oldestDueDate: string | null;
  declare collectedAt: CreationOptional<Date>;
  declare voidedAt: Date | null;
}

defineBusinessOwnedModel(Collection, 'collections', {
  branchId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  userId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  method: DataTypes.TEXT,
  amount: DataTypes.BIGINT,
  reference: DataTypes.TEXT,
  balanceAfter: DataTypes.BIGINT,
  oldestDueDate: DataTypes.DATEONLY,
  collectedAt: DataTypes.DATE,
  voidedAt: DataTypes.DATE,
});
