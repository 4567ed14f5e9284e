import type { DomainVerifier, OwnershipRecord } from '@persiana/server/integrations/domainVerifier';
import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

export interface DomainVerifierStandIn extends DomainVerifier {
  /** What the domain's owner does at their DNS provider. */
  createTxtRecord(record: OwnershipRecord): Promise<unknown>;
}

function getRecordKey({ name, value }: OwnershipRecord): string {
  return `${name} ${value}`;
}

export function createDomainVerifierStandIn(
  control: StandInSwitch,
  store: RecordStore<OwnershipRecord>,
): DomainVerifierStandIn {
  return {
    verifyOwnership: (record) =>
      control.runQuery(async () => (await store.get(getRecordKey(record))) !== null),
    createTxtRecord: (record) => store.insert(getRecordKey(record), record),
  };
}
