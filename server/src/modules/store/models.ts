import { DataTypes, type CreationOptional } from 'sequelize';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Store extends BusinessOwnedModel<Store> {
  declare draft: StoreConfig;
  declare version: CreationOptional<number>;
  declare published: StoreConfig | null;
  declare slug: string | null;
  declare branchId: string | null;
  declare isOpen: CreationOptional<boolean>;
  declare domain: string | null;
  declare isDomainVerified: CreationOptional<boolean>;
}

defineBusinessOwnedModel(Store, 'stores', {
  draft: DataTypes.JSONB,
  version: DataTypes.INTEGER,
  published: DataTypes.JSONB,
  slug: DataTypes.TEXT,
  branchId: DataTypes.UUID,
  isOpen: DataTypes.BOOLEAN,
  domain: DataTypes.TEXT,
  isDomainVerified: DataTypes.BOOLEAN,
});
