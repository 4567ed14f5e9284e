import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { OrderStatus } from '@persiana/domain/orders/orderStatus';
import type { AffiliationStatus } from '@persiana/domain/wholesale/affiliationStatus';
import {
  BusinessOwnedModel,
  defineBusinessOwnedModel,
  defineModel,
  generateId,
} from '../../db/model';

export class SupplierProfile extends BusinessOwnedModel<SupplierProfile> {
  declare code: string;
  declare name: string;
  declare description: string | null;
  declare branchId: string;
  declare minimumOrder: Centavos;
  declare isListed: boolean;
  declare acceptsDropship: boolean;
  declare searchText: string;
  declare version: number;
}

defineBusinessOwnedModel(SupplierProfile, 'supplier_profiles', {
  code: DataTypes.TEXT,
  name: DataTypes.TEXT,
  description: DataTypes.TEXT,
  branchId: DataTypes.UUID,
  minimumOrder: DataTypes.BIGINT,
  isListed: DataTypes.BOOLEAN,
  acceptsDropship: DataTypes.BOOLEAN,
  searchText: DataTypes.TEXT,
  version: DataTypes.INTEGER,
});

export class Affiliation extends Model<
  InferAttributes<Affiliation>,
  InferCreationAttributes<Affiliation>
> {
  declare id: CreationOptional<string>;
  declare supplierId: string;
  declare resellerId: string;
  declare status: AffiliationStatus;
  declare priceListId: string | null;
  declare customerId: string | null;
  declare contactEmail: string;
  declare message: string | null;
  declare requestedAt: Date;
  declare version: CreationOptional<number>;
}

defineModel(Affiliation, 'affiliations', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: generateId },
  supplierId: DataTypes.UUID,
  resellerId: DataTypes.UUID,
  status: DataTypes.TEXT,
  priceListId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  contactEmail: DataTypes.TEXT,
  message: DataTypes.TEXT,
  requestedAt: DataTypes.DATE,
  version: DataTypes.INTEGER,
});

export class SupplierOrder extends BusinessOwnedModel<SupplierOrder> {
  declare branchId: string;
  declare affiliationId: string;
  declare remoteOrderId: string;
  declare sourceOrderId: string | null;
  declare sourceVariantIds: string[];
  declare reportedStatus: CreationOptional<OrderStatus>;
  declare receiptId: string | null;
}

defineBusinessOwnedModel(SupplierOrder, 'supplier_orders', {
  branchId: DataTypes.UUID,
  affiliationId: DataTypes.UUID,
  remoteOrderId: DataTypes.UUID,
  sourceOrderId: DataTypes.UUID,
  sourceVariantIds: DataTypes.ARRAY(DataTypes.UUID),
  reportedStatus: DataTypes.TEXT,
  receiptId: DataTypes.UUID,
});
