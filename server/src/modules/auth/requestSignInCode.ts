import { addMinutes } from 'date-fns';
import { HttpError } from '../../http/errors';
import { consumeRateLimit } from '../../http/rateLimit';
import type { PublicContext } from '../../http/route';
import {
  CODE_LIFETIME_MINUTES,
  CODES_PER_ADDRESS,
  CODES_PER_IP,
  generateSignInCode,
  hashSignInCode,
} from './credentials';
import { SignInCode } from './models';

export async function requestSignInCode(
  { runtime, ipAddress }: PublicContext,
  { email }: { email: string },
) {
  await consumeRateLimit(runtime, CODES_PER_IP, ipAddress);
  await consumeRateLimit(runtime, CODES_PER_ADDRESS, email);

  const code = generateSignInCode();
  await SignInCode.upsert({
    email,
    codeHash: hashSignInCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
  });

  // Sent directly: a job would store the code in clear text and could wait behind other work.
  try {
    await runtime.services.mail.send({
      to: email,
      subject: 'Tu código para ingresar a Persiana',
      text: `Tu código es ${code}\n\nVence en ${CODE_LIFETIME_MINUTES} minutos y sirve una sola vez. Si no lo pediste, ignorá este correo.`,
    });
  } catch (err) {
    runtime.logger.warn({ err }, 'sign-in mail was not sent');
    throw new HttpError(503, 'mail_failed', 'No pudimos enviar el correo. Probá en un momento.');
  }
  return {};
}
