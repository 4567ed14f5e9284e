import { DataTypes, type CreationOptional } from 'sequelize';
import type { OpportunityStage } from '@persiana/domain/crm/stages';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Opportunity extends BusinessOwnedModel<Opportunity> {
  declare customerId: string;
  declare ownerId: string;
  declare quoteId: string | null;
  declare title: string;
  declare value: number;
  declare notes: string | null;
  declare stage: OpportunityStage;
  declare stageChangedAt: CreationOptional<Date>;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Opportunity, 'opportunities', {
  customerId: DataTypes.UUID,
  ownerId: DataTypes.UUID,
  quoteId: DataTypes.UUID,
  title: DataTypes.TEXT,
  value: DataTypes.BIGINT,
  notes: DataTypes.TEXT,
  stage: DataTypes.TEXT,
  stageChangedAt: DataTypes.DATE,
  version: DataTypes.INTEGER,
});

export class Task extends BusinessOwnedModel<Task> {
  declare assigneeId: string;
  declare customerId: string | null;
  declare opportunityId: string | null;
  declare title: string;
  declare dueDate: string;
  declare doneAt: Date | null;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Task, 'tasks', {
  assigneeId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  opportunityId: DataTypes.UUID,
  title: DataTypes.TEXT,
  dueDate: DataTypes.DATEONLY,
  doneAt: DataTypes.DATE,
  version: DataTypes.INTEGER,
});
