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

export const signOutUser = defineBusinessSample(undefined, {
  createUser: (shop) => signIn(shop.server),
});

export const listSessions = defineBusinessSample();

export const revokeSession = defineBusinessSample(async ({ shop, user }) => {
  const otherDevice = await signIn(shop.server, user.email);
  const { items } = await otherDevice.call(authApi.listSessions);
  return { sessionId: items.find(({ isCurrent }) => isCurrent).id };
});
