import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';

const DNS_TIMEOUT_MS = 3000;

export interface OwnershipRecord {
  name: string;
  value: string;
}

export interface DomainVerifier {
  /** Whether DNS has this TXT record. Throws when DNS gives no answer. */
  verifyOwnership(record: OwnershipRecord): Promise<boolean>;
}

export function createDnsDomainVerifier(): DomainVerifier {
  const resolver = new Resolver({ timeout: DNS_TIMEOUT_MS, tries: 2 });
  return {
    async verifyOwnership({ name, value }) {
      const records = await resolver.resolveTxt(name).catch((error: NodeJS.ErrnoException) => {
        if (error.code === NOTFOUND || error.code === NODATA) return [];
        throw error;
      });
      return records.some((chunks) => chunks.join('') === value);
    },
  };
}
