import { uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { PromotionDefinition, promotionsApi } from '@persiana/contracts/promotions';
import {
  describeBenefit,
  describeConditions,
  describeValidity,
} from '@persiana/domain/promotions/describePromotion';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../db/model';
import type { Scope, TransactionScope } from '../../db/scope';
import { assertVersion, createNotFoundError } from '../../http/errors';
import { recordAudit } from '../audit';
import { findCoupon } from './findCoupon';
import { listCoveredRecords } from './getPromotion';
import { PromotionRow, toPromotion } from './models';
import { publishRevision } from './revisions';

async function assertDefinitionIsValid(
  scope: Scope,
  definition: PromotionDefinition,
  promotionId?: string,
): Promise<void> {
  const codeOwner = definition.code ? await findCoupon(scope, definition.code) : null;
  if (codeOwner && codeOwner.id !== promotionId) {
    throw new RuleViolation('duplicate_code', `Ese código ya es de «${codeOwner.name}».`, 'code');
  }
  const { products, categories } = await listCoveredRecords(scope, definition);
  if (
    products.length < uniq(definition.productIds).length ||
    categories.length < uniq(definition.categoryIds).length
  ) {
    throw new RuleViolation('unknown_reference', 'Uno de los productos o categorías ya no existe.');
  }
}

function toColumns({ startsAt, endsAt, ...definition }: PromotionDefinition) {
  return {
    ...definition,
    startsAt: startsAt ? new Date(startsAt) : null,
    endsAt: endsAt ? new Date(endsAt) : null,
  };
}

function toAuditValues(row: PromotionRow) {
  const { name, code, maxUses, isActive } = row;
  const promotion = toPromotion(row);
  const description = [
    describeBenefit(row.benefit),
    describeConditions(promotion),
    describeValidity(promotion),
  ].join(' · ');
  return { name, code, description, maxUses, isActive };
}

export async function createPromotion(scope: TransactionScope, definition: PromotionDefinition) {
  const { businessId, transaction } = scope;
  await assertDefinitionIsValid(scope, definition);
  const row = await PromotionRow.create({ ...toColumns(definition), businessId }, { transaction });
  await publishRevision(scope, row);
  await recordAudit(scope, [
    {
      action: 'create',
      entity: 'promotion',
      entityId: row.id,
      label: row.name,
      after: toAuditValues(row),
    },
  ]);
  return { id: row.id };
}

export async function updatePromotion(
  scope: TransactionScope,
  { promotionId, version, ...definition }: ParsedInputOf<typeof promotionsApi.updatePromotion>,
) {
  const row = await lockOwnedRow(scope, PromotionRow, promotionId);
  if (row.isArchived) throw createNotFoundError('Esta promoción fue eliminada.');
  assertVersion(row.version, version);
  await assertDefinitionIsValid(scope, definition, promotionId);

  const before = toAuditValues(row);
  await row.update(
    { ...toColumns(definition), version: version + 1 },
    { transaction: scope.transaction },
  );
  await publishRevision(scope, row);
  await recordAudit(scope, [
    {
      action: 'update',
      entity: 'promotion',
      entityId: row.id,
      label: row.name,
      before,
      after: toAuditValues(row),
    },
  ]);
  return {};
}

export async function archivePromotion(
  scope: TransactionScope,
  { promotionId }: { promotionId: string },
) {
  const row = await lockOwnedRow(scope, PromotionRow, promotionId);
  if (row.isArchived) return {};

  const before = toAuditValues(row);
  await row.update({ isActive: false, isArchived: true }, { transaction: scope.transaction });
  await publishRevision(scope, row);
  await recordAudit(scope, [
    { action: 'delete', entity: 'promotion', entityId: row.id, label: row.name, before },
  ]);
  return {};
}
