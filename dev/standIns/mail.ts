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
  const texts = mailbox.listMessages(address).map((message) => message.text);
  const code = /Tu código es (\d{6})/.exec(texts.join('\n'))?.[1];
  if (!code) throw new Error(`No message to ${address} has a sign-in code`);
  return code;
}
