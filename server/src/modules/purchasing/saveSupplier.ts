import { pick } from 'es-toolkit';
import { UniqueConstraintError } from 'sequelize';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import {
  supplierFieldsSchema,
  type purchasingApi,
  type SupplierFields,
} from '@persiana/contracts/purchasing';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { normalizeText } from '@persiana/domain/text/search';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { recordAudit } from '../audit';
import { Supplier } from './models';

const FIELD_NAMES = supplierFieldsSchema.keyof().options;

function buildColumns(fields: SupplierFields) {
  return { ...pick(fields, FIELD_NAMES), normalizedName: normalizeText(fields.name) };
}

/** `before` is null for a new supplier. */
async function saveAndAudit(
  context: CommandContext,
  supplier: Supplier,
  before: SupplierFields | null,
) {
  await supplier.save({ transaction: context.transaction }).catch((error: unknown) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new RuleViolation('duplicate_name', 'Ya tenés un proveedor con ese nombre.', 'name');
  });
  const { id, name } = supplier;
  const after = pick(supplier.get(), FIELD_NAMES);
  await recordAudit(context, [
    {
      action: before ? 'update' : 'create',
      entity: 'supplier',
      entityId: id,
      label: name,
      before,
      after,
    },
  ]);
  context.publish('purchasing');
  return { id };
}

export function createSupplier(context: CommandContext, fields: SupplierFields) {
  const supplier = Supplier.build({ businessId: context.businessId, ...buildColumns(fields) });
  return saveAndAudit(context, supplier, null);
}

export async function updateSupplier(
  context: CommandContext,
  { supplierId, version, ...fields }: ParsedInputOf<typeof purchasingApi.updateSupplier>,
) {
  const supplier = await lockOwnedRow(context, Supplier, supplierId);
  assertVersion(supplier.version, version);
  const before = pick(supplier.get(), FIELD_NAMES);
  supplier.set({ ...buildColumns(fields), version: version + 1 });
  return saveAndAudit(context, supplier, before);
}
