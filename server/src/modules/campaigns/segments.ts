import type { campaignsApi, SavedSegment, SegmentRules } from '@persiana/contracts/campaigns';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { lockOwnedRow } from '../../db/model';
import { sql } from '../../db/sql';
import type { CommandContext, RequestContext } from '../../http/context';
import { recordAudit } from '../audit';
import { Segment } from './models';
import {
  assertRulesAccess,
  buildRulesAccessFilter,
  buildSegmentSource,
  IS_REACHABLE,
} from './segmentQuery';

const MAX_SEGMENTS = 100;

export async function countSegment(context: RequestContext, { rules }: { rules: SegmentRules }) {
  const [counts] = await context.query<{ customerCount: number; reachableCount: number }>(sql`
    SELECT count(*) AS customer_count, count(*) FILTER (WHERE ${IS_REACHABLE}) AS reachable_count
    ${buildSegmentSource(context, rules)}`);
  return counts ?? { customerCount: 0, reachableCount: 0 };
}

export async function listSegments(context: RequestContext) {
  const items = await context.query<SavedSegment>(sql`
    SELECT id, name, rules FROM segments
    WHERE business_id = ${context.businessId} ${buildRulesAccessFilter(context)} ORDER BY name`);
  return { items };
}

export async function saveSegment(
  context: CommandContext,
  { name, rules }: ParsedInputOf<typeof campaignsApi.saveSegment>,
) {
  const { businessId, transaction } = context;
  assertRulesAccess(context, rules);
  const existing = await Segment.findOne({ where: { businessId, name }, transaction });
  if (existing) assertRulesAccess(context, existing.rules);
  else if ((await Segment.count({ where: { businessId }, transaction })) >= MAX_SEGMENTS) {
    throw new RuleViolation(
      'too_many_segments',
      `Podés guardar hasta ${MAX_SEGMENTS} segmentos. Borrá alguno.`,
    );
  }

  const { id } = existing
    ? await existing.update({ rules }, { transaction })
    : await Segment.create({ businessId, name, rules }, { transaction });
  const action = existing ? 'update' : 'create';
  await recordAudit(context, [{ action, entity: 'segment', entityId: id, label: name }]);
  context.publish('campaigns');
  return { id };
}

export async function deleteSegment(context: CommandContext, { segmentId }: { segmentId: string }) {
  const segment = await lockOwnedRow(context, Segment, segmentId);
  assertRulesAccess(context, segment.rules);
  await segment.destroy({ transaction: context.transaction });
  await recordAudit(context, [
    { action: 'delete', entity: 'segment', entityId: segmentId, label: segment.name },
  ]);
  context.publish('campaigns');
  return {};
}
