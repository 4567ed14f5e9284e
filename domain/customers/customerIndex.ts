import { compact } from 'es-toolkit';
import { getDniKey, getNameKey, getPhoneKey, type CustomerIdentifiers } from './identifiers';

function toKeys(customer: CustomerIdentifiers) {
  const { name, cuit, email, phone } = customer;
  return {
    name: getNameKey(name),
    cuit,
    dni: getDniKey(customer),
    email,
    phone: phone && getPhoneKey(phone),
  };
}

type Keys = ReturnType<typeof toKeys>;

const INDEXED_FIELDS = ['cuit', 'dni', 'name'] as const;
const FIELDS_BY_STRENGTH = ['cuit', 'dni', 'email', 'phone', 'name'] as const;

/** The strongest identifier that both have decides, so namesakes with different DNIs stay apart. */
function isSameCustomer(first: Keys, second: Keys): boolean {
  const field = FIELDS_BY_STRENGTH.find((candidate) => first[candidate] && second[candidate]);
  return field !== undefined && first[field] === second[field];
}

function listBucketNames(keys: Keys): string[] {
  return compact(INDEXED_FIELDS.map((field) => keys[field] && `${field}:${keys[field]}`));
}

/** Finds the customer that a spreadsheet row describes, among those with its CUIT, DNI or name. */
export function createCustomerIndex<Customer extends CustomerIdentifiers>() {
  const buckets = new Map<string, { keys: Keys; customer: Customer }[]>();
  return {
    add(customer: Customer): void {
      const keys = toKeys(customer);
      for (const name of listBucketNames(keys)) {
        const bucket = buckets.get(name) ?? [];
        bucket.push({ keys, customer });
        buckets.set(name, bucket);
      }
    },
    find(identifiers: CustomerIdentifiers): Customer | undefined {
      const keys = toKeys(identifiers);
      return listBucketNames(keys)
        .flatMap((name) => buckets.get(name) ?? [])
        .find((candidate) => isSameCustomer(keys, candidate.keys))?.customer;
    },
  };
}
