import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ senderName = 'Persiana', ...message }) {
      await transport.sendMail({ ...message, from: { name: senderName, address: senderAddress } });
    },
  };
}
