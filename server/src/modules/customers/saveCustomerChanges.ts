import type { Attributes } from 'sequelize';
import { diffFields } from '@persiana/domain/audit/diffFields';
import type { TransactionScope } from '../../db/scope';
import { recordAudit } from '../audit';
import { buildLookupColumns } from './customerRows';
import type { Customer } from './models';

/** Applies `changes` to a locked customer, and audits the fields whose value differs. */
export async function saveCustomerChanges(
  scope: TransactionScope,
  customer: Customer,
  changes: Partial<Attributes<Customer>>,
): Promise<void> {
  const current = customer.get();
  const difference = diffFields(current, changes);
  if (!difference) return;

  const { before, after } = difference;

  await customer.update(
    { ...after, ...buildLookupColumns({ ...current, ...after }), version: current.version + 1 },
    { transaction: scope.transaction },
  );
  await recordAudit(scope, [
    {
      action: 'update',
      entity: 'customer',
      entityId: customer.id,
      label: customer.name,
      before,
      after,
    },
  ]);
  scope.publish('customers');
}
