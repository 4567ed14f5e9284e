/** How a customer is recognized: by name, CUIT, DNI, email or phone. */
import { compact, uniq } from 'es-toolkit';
import { formatCuit } from '../tax/cuit';
import { buildSearchText } from '../text/search';

export interface CustomerIdentifiers {
  name: string;
  cuit: string | null;
  dni: string | null;
  email: string | null;
  phone: string | null;
}

const NATIONAL_PHONE_LENGTH = 10;
const CUIT_LENGTH = 11;

/** An area code has 2 to 4 digits, which leaves 8 to 6 for the subscriber. */
const SEARCHABLE_PHONE_LENGTHS = [NATIONAL_PHONE_LENGTH, 8, 7, 6];

const extractDigits = (text: string) => text.replace(/\D/g, '');

/** A domain such as gmail.com would match most customers, so it is neither indexed nor searched. */
const stripEmailDomain = (text: string) => text.replace(/@\S*/, '');

export function normalizeDni(text: string): string {
  return text.replace(/[\s.]/g, '').replace(/^0+/, '');
}

/** The area code and subscriber number: "+54 9 341 555-1234" gives "3415551234". */
export function getPhoneKey(phone: string): string {
  return extractDigits(phone).slice(-NATIONAL_PHONE_LENGTH);
}

/** The customer's DNI, or else the one inside a person's CUIT. */
export function getDniKey({ cuit, dni }: Pick<CustomerIdentifiers, 'cuit' | 'dni'>): string | null {
  return dni ?? (cuit?.startsWith('2') ? normalizeDni(cuit.slice(2, 10)) : null);
}

export function getNameKey(name: string): string {
  return buildSearchText([name]);
}

export function buildCustomerSearchText(customer: CustomerIdentifiers): string {
  const phoneDigits = extractDigits(customer.phone ?? '').replace(/^0+/, '');
  const phoneSuffixes = SEARCHABLE_PHONE_LENGTHS.map((length) => phoneDigits.slice(-length));
  const { name, cuit } = customer;
  const email = stripEmailDomain(customer.email ?? '');
  return buildSearchText(
    uniq(compact([name, cuit, getDniKey(customer), phoneDigits, ...phoneSuffixes, email])),
  );
}

/** Joins a number typed with separators, such as "30-71234567-1", into the word that is indexed. */
export function normalizeCustomerSearch(search: string): string {
  if (!/^[\d\s().+-]+$/.test(search)) return stripEmailDomain(search);
  const digits = extractDigits(search).replace(/^0+/, '');
  return digits.length > CUIT_LENGTH ? getPhoneKey(digits) : digits;
}

export function formatDni(dni: string): string {
  return dni.replace(/\B(?=(\d{3})+$)/g, '.');
}

/** "CUIT 30-71234567-1" or "DNI 28.456.789". */
export function formatTaxIdentity({ cuit, dni }: Pick<CustomerIdentifiers, 'cuit' | 'dni'>) {
  if (cuit) return `CUIT ${formatCuit(cuit)}`;
  return dni ? `DNI ${formatDni(dni)}` : null;
}
