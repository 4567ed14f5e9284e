import type { Mailer, MailMessage } from '@persiana/server/integrations/mailer';
import type { StandInSwitch } from './standIn';

export interface Mailbox extends Mailer {
  /** Newest first. With no address, every message. */
  listMessages(address?: string): MailMessage[];
}

export function createMailStandIn(control: StandInSwitch): Mailbox {
  const messages: MailMessage[] = [];
  return {
    send: (message) => control.runCommand(() => void messages.push(message)),
    listMessages: (address) =>
      messages.filter(({ to }) => !address || to === address.toLowerCase()).reverse(),
  };
}

export function readSignInCode(mailbox: Mailbox, address: string): string {
  const code = mailbox.listMessages(address)[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest message to ${address} has no sign-in code`);
  return code;
}
