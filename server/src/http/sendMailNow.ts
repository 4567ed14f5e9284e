import type { MailMessage } from '../integrations/mailer';
import type { Runtime } from '../runtime';
import { HttpError } from './errors';

/** Sends within the request instead of from a job, so that the user learns of a failure as a 503. */
export async function sendMailNow(runtime: Runtime, message: MailMessage): Promise<void> {
  try {
    await runtime.services.mail.send(message);
  } catch (err) {
    runtime.logger.warn({ err }, 'mail was not sent');
    throw new HttpError(503, 'mail_failed', 'No pudimos enviar el correo. Probá en un momento.');
  }
}
