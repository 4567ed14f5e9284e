import { DataTypes } from 'sequelize';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Image extends BusinessOwnedModel<Image> {
  declare isProductPhoto: boolean;
  declare small: Buffer;
  declare medium: Buffer;
  declare large: Buffer;
}

defineBusinessOwnedModel(Image, 'images', {
  isProductPhoto: DataTypes.BOOLEAN,
  small: DataTypes.BLOB,
  medium: DataTypes.BLOB,
  large: DataTypes.BLOB,
});
