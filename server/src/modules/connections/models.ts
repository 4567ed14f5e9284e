import { DataTypes } from 'sequelize';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';
import type { IntegrationRole } from '../../integrations/services';

export class Credential extends BusinessOwnedModel<Credential> {
  declare role: IntegrationRole;
  declare ciphertext: Buffer;
}

defineBusinessOwnedModel(Credential, 'credentials', {
  role: DataTypes.TEXT,
  ciphertext: DataTypes.BLOB,
});
