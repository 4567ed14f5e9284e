import { DataTypes } from 'sequelize';
import type { CounterSettings } from '@persiana/contracts/pos';
import type { ChargeCommand } from '@persiana/contracts/terminal';
import type { Finding, ReviewStatus } from '@persiana/domain/pos/saleReview';
import type { ChargeStatus } from '@persiana/domain/pos/terminalCharge';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';
import type { Cashier } from './sale/saleScope';

export class CounterSettingsRow extends BusinessOwnedModel<CounterSettingsRow> {
  declare installmentPlans: CounterSettings['installmentPlans'];
  declare terminals: CounterSettings['terminals'];
  declare scaleFormat: CounterSettings['scaleFormat'];
  declare cashRoundingStep: CounterSettings['cashRoundingStep'];
  declare version: number;
  declare changedAt: Date;
}

defineBusinessOwnedModel(CounterSettingsRow, 'counter_settings', {
  installmentPlans: DataTypes.JSONB,
  terminals: DataTypes.JSONB,
  scaleFormat: DataTypes.JSONB,
  cashRoundingStep: DataTypes.INTEGER,
  version: DataTypes.INTEGER,
  changedAt: DataTypes.DATE,
});

export class SaleReviewRow extends BusinessOwnedModel<SaleReviewRow> {
  declare branchId: string;
  declare status: ReviewStatus;
  declare findings: Finding[];
  declare issuesInvoice: boolean;
  declare resolvedBy: string | null;
  declare resolvedAt: Date | null;
}

defineBusinessOwnedModel(SaleReviewRow, 'sale_reviews', {
  branchId: DataTypes.UUID,
  status: DataTypes.TEXT,
  findings: DataTypes.JSONB,
  issuesInvoice: DataTypes.BOOLEAN,
  resolvedBy: DataTypes.UUID,
  resolvedAt: DataTypes.DATE,
});

export class TerminalCharge extends BusinessOwnedModel<TerminalCharge> {
  declare branchId: string;
  declare userId: string;
  declare status: ChargeStatus;
  declare draft: { cashier: Cashier; command: ChargeCommand } | null;
  declare message: string | null;
}

defineBusinessOwnedModel(TerminalCharge, 'terminal_charges', {
  branchId: DataTypes.UUID,
  userId: DataTypes.UUID,
  status: DataTypes.TEXT,
  draft: DataTypes.JSONB,
  message: DataTypes.TEXT,
});
