import { authApi } from '@persiana/contracts/auth';
import { readSignInCode } from '../../../../dev/standIns/mail';
import { createCheckedClient, generateEmail, signIn } from '../../../support/users';
import { defineBusinessSample } from '../sample';

export const requestSignInCode = defineBusinessSample(() => ({ email: generateEmail() }));

export const verifySignInCode = defineBusinessSample(async ({ shop: { server } }) => {
  const email = generateEmail();
  await createCheckedClient(server).call(authApi.requestSignInCode, { email });
  return { email, code: readSignInCode(server.standIns.mailbox, email) };
});

export const getSession = defineBusinessSample();

export const signOut = defineBusinessSample(undefined, {
  createUser: (shop) => signIn(shop.server),
});
