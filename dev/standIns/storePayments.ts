import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

export function createStorePaymentsStandIn(_control: StandInSwitch, _store: RecordStore<object>) {
  return {};
}
