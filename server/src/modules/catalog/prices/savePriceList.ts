import { pick } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { PriceList, PriceListDefinition, priceListsApi } from '@persiana/contracts/priceLists';
import { dependsOnList, MAX_PRICE_LIST_COUNT } from '@persiana/domain/pricing/priceLists';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { normalizeText } from '@persiana/domain/text/search';
import { generateId } from '../../../db/model';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { assertVersion } from '../../../http/errors';
import { recordAudit } from '../../audit';
import { getPriceList, listPriceListRules } from './listPriceListRules';
import { PriceListRow } from './models';

const DEFINITION_FIELDS = ['name', 'kind', 'baseListId', 'adjustmentRate', 'isForCounter'] as const;

/** Edits take turns on the retail list's row, so that two of them cannot form a cycle together. */
async function lockPriceLists(scope: TransactionScope): Promise<PriceList[]> {
  await scope.query(sql`
    SELECT 1 FROM price_lists WHERE business_id = ${scope.businessId} AND kind = 'retail'
    FOR NO KEY UPDATE`);
  return listPriceListRules(scope);
}

function getEditableList(priceLists: PriceList[], priceListId: string): PriceList {
  const priceList = getPriceList(priceLists, priceListId);
  if (priceList.kind === 'retail') {
    throw new RuleViolation('retail_list', 'La lista minorista no se puede cambiar ni eliminar.');
  }
  return priceList;
}

function validateDefinition(priceLists: PriceList[], id: string, definition: PriceListDefinition) {
  const nameKey = normalizeText(definition.name);
  if (priceLists.some((other) => other.id !== id && normalizeText(other.name) === nameKey)) {
    throw new RuleViolation('duplicate_name', 'Ya hay una lista con ese nombre.', 'name');
  }
  const baseList = getPriceList(priceLists, definition.baseListId);
  if (dependsOnList(baseList.id, id, priceLists)) {
    const message = `«${baseList.name}» se calcula a partir de esta lista. Elegí otra.`;
    throw new RuleViolation('circular_list', message, 'baseListId');
  }
  return { ...pick(definition, DEFINITION_FIELDS), baseListId: baseList.id };
}

function toAuditValues(
  priceLists: PriceList[],
  { baseListId, ...values }: Omit<PriceList, 'id' | 'version'>,
) {
  const baseList = getPriceList(priceLists, baseListId).name;
  return { ...pick(values, ['name', 'adjustmentRate', 'isForCounter']), baseList };
}

/** A null `after` means that the list was archived. */
async function recordChange(
  scope: TransactionScope,
  priceLists: PriceList[],
  before: PriceList,
  after: PriceListDefinition | null,
) {
  const previousRule = pick(before, ['id', 'baseListId', 'adjustmentRate']);
  await Promise.all([
    scope.insert('price_list_changes', [{ id: generateId(), previousRule, changedAt: new Date() }]),
    recordAudit(scope, [
      {
        action: after ? 'update' : 'delete',
        entity: 'priceList',
        entityId: before.id,
        label: before.name,
        before: toAuditValues(priceLists, before),
        after: after && toAuditValues(priceLists, after),
      },
    ]),
  ]);
  scope.publish('catalog');
}

export async function createPriceList(scope: TransactionScope, definition: PriceListDefinition) {
  const { businessId, transaction } = scope;
  const priceLists = await lockPriceLists(scope);
  if (priceLists.length >= MAX_PRICE_LIST_COUNT) {
    throw new RuleViolation(
      'too_many_lists',
      `Podés tener hasta ${MAX_PRICE_LIST_COUNT} listas de precios.`,
    );
  }
  const id = generateId();
  const values = validateDefinition(priceLists, id, definition);
  await PriceListRow.create({ ...values, id, businessId }, { transaction });
  await recordAudit(scope, [
    {
      action: 'create',
      entity: 'priceList',
      entityId: id,
      label: values.name,
      after: toAuditValues(priceLists, values),
    },
  ]);
  scope.publish('catalog');
  return { id };
}

export async function updatePriceList(
  scope: TransactionScope,
  { priceListId: id, version, ...definition }: ParsedInputOf<typeof priceListsApi.updatePriceList>,
) {
  const priceLists = await lockPriceLists(scope);
  const priceList = getEditableList(priceLists, id);
  assertVersion(priceList.version, version);
  const values = validateDefinition(priceLists, id, definition);
  await PriceListRow.update(
    { ...values, version: version + 1 },
    { where: { id }, transaction: scope.transaction },
  );
  await recordChange(scope, priceLists, priceList, values);
  return {};
}

export async function archivePriceList(
  scope: TransactionScope,
  { priceListId: id }: { priceListId: string },
) {
  const priceLists = await lockPriceLists(scope);
  const priceList = getEditableList(priceLists, id);
  const dependent = priceLists.find(({ baseListId }) => baseListId === id);
  if (dependent) {
    const message = `«${dependent.name}» se calcula a partir de esta lista. Cambiale la base primero.`;
    throw new RuleViolation('list_in_use', message);
  }
  await PriceListRow.update(
    { isArchived: true },
    { where: { id }, transaction: scope.transaction },
  );
  await recordChange(scope, priceLists, priceList, null);
  return {};
}
