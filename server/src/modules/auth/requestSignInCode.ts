import { addMinutes } from 'date-fns';
import { consumeRateLimit } from '../../http/rateLimit';
import type { PublicContext } from '../../http/route';
import { sendMailNow } from '../../http/sendMailNow';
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
  await sendMailNow(runtime, {
    to: email,
    subject: 'Tu código para ingresar a Persiana',
    text: `Tu código es ${code}\n\nVence en ${CODE_LIFETIME_MINUTES} minutos y sirve una sola vez. Si no lo pediste, ignorá este correo.`,
  });

  return {};
}
