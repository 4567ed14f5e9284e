import { compact, uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { storeApi } from '@persiana/contracts/store';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../db/sql';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { assertImagesAreOwned } from '../images';
import { ensureStore } from './storeRow';

/** The draft is JSON, so no foreign key keeps it from naming another business's records. */
async function assertReferencesAreOwned(
  context: CommandContext,
  { logoImageId, sections }: StoreConfig,
) {
  const bannerImageIds = sections.map((section) => section.type === 'banner' && section.imageId);
  await assertImagesAreOwned(context, compact([logoImageId, ...bannerImageIds]));

  const categoryIds = uniq(
    compact(sections.map((section) => section.type !== 'text' && section.categoryId)),
  );
  const categories = await context.query(sql`
    SELECT id FROM categories WHERE business_id = ${context.businessId} AND id = ANY (${categoryIds}::uuid[])`);
  if (categories.length < categoryIds.length) {
    throw new RuleViolation('unknown_category', 'Una de las categorías elegidas ya no existe.');
  }
}

/** The editor saves on every change, so drafts are not audited. Publishing one is. */
export async function saveStoreDraft(
  context: CommandContext,
  { version, draft }: ParsedInputOf<typeof storeApi.saveStoreDraft>,
) {
  const store = await ensureStore(context);
  assertVersion(store.version, version);
  for (const branchId of [draft.branchId, ...draft.pickupBranchIds]) {
    assertBranchAccess(context, branchId);
  }
  await assertReferencesAreOwned(context, draft);
  await store.update({ draft, version: version + 1 }, { transaction: context.transaction });
  context.publish('store');
  return { version: store.version };
}
