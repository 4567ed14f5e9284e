import { pick, snakeCase } from 'es-toolkit';
import type { CustomerSummary } from '@persiana/contracts/customers';
import {
  buildCustomerSearchText,
  getDniKey,
  getNameKey,
  getPhoneKey,
  type CustomerIdentifiers,
} from '@persiana/domain/customers/identifiers';
import type { Buyer } from '@persiana/domain/documents/document';
import { raw } from '../../db/sql';
import type { Customer } from './models';

const SUMMARY_FIELDS = [
  'id',
  'name',
  'cuit',
  'dni',
  'vatCondition',
  'address',
  'email',
  'phone',
  'priceListId',
  'creditLimit',
  'balance',
  'isArchived',
] as const;

export const SUMMARY_COLUMNS = raw(SUMMARY_FIELDS.map(snakeCase).join(', '));

export function toCustomerSummary(customer: Customer): CustomerSummary {
  return pick(customer.get(), SUMMARY_FIELDS);
}

export function toBuyer({ name, vatCondition, cuit, dni, address }: Buyer): Buyer {
  return { name, vatCondition, cuit, dni, address };
}

/** The derived columns that every write of a customer's identifiers must set. */
export function buildLookupColumns(customer: CustomerIdentifiers) {
  return {
    nameKey: getNameKey(customer.name),
    dniKey: getDniKey(customer),
    phoneKey: getPhoneKey(customer.phone ?? '') || null,
    searchText: buildCustomerSearchText(customer),
  };
}
