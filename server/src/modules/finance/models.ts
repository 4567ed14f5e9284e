import { DataTypes } from 'sequelize';
import type { EntryCategory, EntryKind, EntryMethod } from '@persiana/domain/finance/entries';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Entry extends BusinessOwnedModel<Entry> {
  declare branchId: string;
  declare kind: EntryKind;
  declare category: EntryCategory;
  declare method: EntryMethod;
  declare amount: number;
  declare note: string | null;
  declare registerId: string | null;
  declare userId: string;
  declare occurredAt: Date;
  declare voidedAt: Date | null;
}

defineBusinessOwnedModel(Entry, 'finance_entries', {
  branchId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  category: DataTypes.TEXT,
  method: DataTypes.TEXT,
  amount: DataTypes.BIGINT,
  note: DataTypes.TEXT,
  registerId: DataTypes.UUID,
  userId: DataTypes.UUID,
  occurredAt: DataTypes.DATE,
  voidedAt: DataTypes.DATE,
});
