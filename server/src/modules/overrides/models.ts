import { DataTypes } from 'sequelize';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

/** Its `id` is the id of the manager. */
export class ManagerPin extends BusinessOwnedModel<ManagerPin> {
  declare salt: Buffer;
  declare hash: Buffer;
}

defineBusinessOwnedModel(ManagerPin, 'manager_pins', {
  salt: DataTypes.BLOB,
  hash: DataTypes.BLOB,
});
