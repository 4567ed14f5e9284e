import type { Messaging, OutboundMessage } from '@persiana/server/integrations/messaging';
import type { RecordStore } from './recordStore';
import { verifyCallback } from './signedCallbacks';
import type { StandInSwitch } from './standIn';

export interface MessagingStandIn extends Messaging {
  /** Oldest first. */
  listReplies(): Promise<OutboundMessage[]>;
}

export function createMessagingStandIn(
  control: StandInSwitch,
  store: RecordStore<OutboundMessage>,
): MessagingStandIn {
  return {
    sendReply: (message) => control.runCommand(() => store.insert(message.id, message)),
    verifyCallback,
    listReplies: store.list,
  };
}
