import { lockOwnedRow } from '../../db/model';
import type { TransactionScope } from '../../db/scope';
import { createConflictError } from '../../http/errors';
import { Customer } from './models';

export function assertNotMerged({ name, mergedIntoId }: Customer): void {
  if (mergedIntoId === null) return;
  throw createConflictError('customer_merged', `La ficha de ${name} ya se unificó con otra.`);
}

/** Locks the profile that a user is working on, or throws a 409 if it was merged meanwhile. */
export async function lockCustomer(scope: TransactionScope, customerId: string): Promise<Customer> {
  const customer = await lockOwnedRow(scope, Customer, customerId);
  assertNotMerged(customer);
  return customer;
}

/** Locks the customer, or the profile that they were merged into. */
export async function lockSurvivingCustomer(
  scope: TransactionScope,
  customerId: string,
): Promise<Customer> {
  const customer = await lockOwnedRow(scope, Customer, customerId);
  return customer.mergedIntoId ? lockSurvivingCustomer(scope, customer.mergedIntoId) : customer;
}
