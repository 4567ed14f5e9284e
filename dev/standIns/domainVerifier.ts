import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

export function createDomainVerifierStandIn(_control: StandInSwitch, _store: RecordStore<object>) {
  return {};
}
