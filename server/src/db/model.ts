import {
  DataTypes,
  Model,
  type Attributes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type ModelAttributes,
  type ModelStatic,
  type Sequelize,
  type WhereOptions,
} from 'sequelize';
import { uuidv7 } from 'uuidv7';
import { createNotFoundError } from '../http/errors';
import type { Scope, TransactionScope } from './scope';

/** Ascending within a process, so that new rows land at the end of their indexes. */
export function generateId(): string {
  return uuidv7();
}

/** A row that belongs to one business. */
export class BusinessOwnedModel<Row extends Model> extends Model<
  InferAttributes<Row>,
  InferCreationAttributes<Row>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
}

const initializers: ((sequelize: Sequelize) => void)[] = [];

/** Declares a model's columns. The schema itself comes from the migrations. */
export function defineModel<Row extends Model>(
  model: ModelStatic<Row>,
  tableName: string,
  attributes: ModelAttributes<Row, Attributes<Row>>,
): void {
  initializers.push((sequelize) => model.init(attributes, { sequelize, tableName }));
}

export function defineBusinessOwnedModel<Row extends Model>(
  model: ModelStatic<Row>,
  tableName: string,
  attributes: ModelAttributes<Row, Omit<Attributes<Row>, 'id' | 'businessId'>>,
): void {
  defineModel<Model>(model, tableName, {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: generateId },
    businessId: DataTypes.UUID,
    ...attributes,
  });
}

export function initializeModels(sequelize: Sequelize): void {
  for (const initialize of initializers) initialize(sequelize);
}

async function selectOwnedRow<Row extends Model>(
  { businessId, transaction }: Scope,
  model: ModelStatic<Row>,
  id: string,
  lock: boolean,
): Promise<Row> {
  const where: WhereOptions = { id, businessId };
  const row = await model.findOne({
    where,
    transaction,
    lock: lock && transaction?.LOCK.NO_KEY_UPDATE,
  });
  if (!row) throw createNotFoundError();
  return row;
}

/** The business's row with this id, or a 404. */
export function getOwnedRow<Row extends Model>(scope: Scope, model: ModelStatic<Row>, id: string) {
  return selectOwnedRow(scope, model, id, false);
}

/** As `getOwnedRow`, and locks the row until the transaction ends. */
export function lockOwnedRow<Row extends Model>(
  scope: TransactionScope,
  model: ModelStatic<Row>,
  id: string,
) {
  return selectOwnedRow(scope, model, id, true);
}
