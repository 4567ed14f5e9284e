import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { defineModel, generateId } from '../../db/model';

export class AuthIdentity extends Model<
  InferAttributes<AuthIdentity>,
  InferCreationAttributes<AuthIdentity>
> {
  declare id: CreationOptional<string>;
  declare email: string;
}

defineModel(AuthIdentity, 'auth_identities', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: generateId },
  email: DataTypes.TEXT,
});

export class SignInCode extends Model<InferAttributes<SignInCode>> {
  declare email: string;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

defineModel(SignInCode, 'sign_in_codes', {
  email: { type: DataTypes.TEXT, primaryKey: true },
  codeHash: DataTypes.TEXT,
  attemptCount: DataTypes.INTEGER,
  expiresAt: DataTypes.DATE,
});

export class UserSession extends Model<
  InferAttributes<UserSession>,
  InferCreationAttributes<UserSession>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare tokenHash: string;
  declare userAgent: string;
  declare createdAt: CreationOptional<Date>;
  declare expiresAt: Date;
}

defineModel(UserSession, 'sessions', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: generateId },
  userId: DataTypes.UUID,
  tokenHash: DataTypes.TEXT,
  userAgent: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
  expiresAt: DataTypes.DATE,
});
