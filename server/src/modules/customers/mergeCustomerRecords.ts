import { Op } from 'sequelize';
import { mergeProfiles } from '@persiana/domain/customers/mergeProfiles';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import { recordAudit } from '../audit';
import { transferBalance } from './accounts/transferBalance';
import { assertNotMerged } from './lockCustomer';
import { Customer } from './models';
import { saveCustomerChanges } from './saveCustomerChanges';

export interface CustomerMerge {
  /** The profile that stays. */
  customerId: string;
  duplicateId: string;
}

/** FOR UPDATE also waits for, and then holds off, every transaction that inserts a reference. */
async function lockProfiles(scope: TransactionScope, { customerId, duplicateId }: CustomerMerge) {
  const { businessId, transaction } = scope;
  const customers = await Customer.findAll({
    where: { businessId, id: [customerId, duplicateId] },
    order: ['id'],
    transaction,
    lock: transaction.LOCK.UPDATE,
  });
  const survivor = customers.find(({ id }) => id === customerId);
  const duplicate = customers.find(({ id }) => id === duplicateId);
  if (!survivor || !duplicate) throw createNotFoundError('No encontramos ese cliente.');
  customers.forEach(assertNotMerged);
  return { survivor, duplicate };
}

/** A reseller reads its account from another business, so that account is never replaced. */
async function assertNotReseller(scope: TransactionScope, { id, name }: Customer): Promise<void> {
  const affiliations = await scope.query(sql`
    SELECT id FROM affiliations WHERE supplier_id = ${scope.businessId} AND customer_id = ${id}`);
  if (affiliations.length === 0) return;
  const message = `${name} es la cuenta de un revendedor, así que tiene que ser la ficha que queda.`;
  throw new RuleViolation('reseller_account', message);
}

/** Merges the profiles and their accounts. The caller moves what other modules refer to. */
export async function mergeCustomerRecords(
  scope: TransactionScope,
  merge: CustomerMerge,
): Promise<void> {
  const { businessId, transaction } = scope;
  const { survivor, duplicate } = await lockProfiles(scope, merge);
  await assertNotReseller(scope, duplicate);
  const details = mergeProfiles(survivor.get(), duplicate.get());
  const isArchived = survivor.isArchived && duplicate.isArchived;

  await saveCustomerChanges(scope, survivor, { ...details, isArchived });
  await transferBalance(scope, duplicate, survivor);
  await Customer.update(
    { mergedIntoId: survivor.id, isArchived: true, hasOptedIn: false },
    {
      where: { businessId, [Op.or]: [{ id: duplicate.id }, { mergedIntoId: duplicate.id }] },
      transaction,
    },
  );
  const label = `${duplicate.name} se unificó con ${survivor.name}`;
  await recordAudit(scope, [
    { action: 'delete', entity: 'customer', entityId: duplicate.id, label },
    { action: 'update', entity: 'customer', entityId: survivor.id, label },
  ]);
  scope.publish('customers');
}
