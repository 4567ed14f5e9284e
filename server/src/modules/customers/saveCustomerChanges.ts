import { isEqual, pickBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';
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
  const current = customer.get({ clone: true });
  const after = pickBy(changes, (value, field) => !isEqual(value, current[field]));
  if (Object.keys(after).length === 0) return;
  const before = pickBy(current, (_value, field) => field in after);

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
