import { DataTypes, type CreationOptional } from 'sequelize';
import type { SegmentRules } from '@persiana/contracts/campaigns';
import type { CampaignStatus } from '@persiana/domain/campaigns/campaign';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Segment extends BusinessOwnedModel<Segment> {
  declare name: string;
  declare rules: SegmentRules;
}

defineBusinessOwnedModel(Segment, 'segments', { name: DataTypes.TEXT, rules: DataTypes.JSONB });

export class Campaign extends BusinessOwnedModel<Campaign> {
  declare subject: string;
  declare body: string;
  declare couponCode: string | null;
  declare rules: SegmentRules;
  declare status: CampaignStatus;
  declare couponDescription: string | null;
  declare replyTo: string | null;
  declare recipientCount: CreationOptional<number>;
  declare sentCount: CreationOptional<number>;
  declare failedCount: CreationOptional<number>;
  declare skippedCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
  declare startedAt: Date | null;
  declare lastBatchAt: Date | null;
  declare version: CreationOptional<number>;
}

defineBusinessOwnedModel(Campaign, 'campaigns', {
  subject: DataTypes.TEXT,
  body: DataTypes.TEXT,
  couponCode: DataTypes.TEXT,
  rules: DataTypes.JSONB,
  status: DataTypes.TEXT,
  couponDescription: DataTypes.TEXT,
  replyTo: DataTypes.TEXT,
  recipientCount: DataTypes.INTEGER,
  sentCount: DataTypes.INTEGER,
  failedCount: DataTypes.INTEGER,
  skippedCount: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
  startedAt: DataTypes.DATE,
  lastBatchAt: DataTypes.DATE,
  version: DataTypes.INTEGER,
});
