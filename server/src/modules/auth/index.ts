import { authApi } from '@persiana/contracts/auth';
import {
  defineCommand,
  definePublicRoute,
  defineRoute,
  defineSignedInRoute,
} from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { describeSession } from './findSessionByToken';
import { purgeExpiredCredentialsJob } from './purgeExpiredCredentials';
import { requestSignInCode } from './requestSignInCode';
import { listSessions, revokeSession } from './sessions';
import { signOutUser } from './signOutUser';
import { verifySignInCode } from './verifySignInCode';

export { ensureAuthId } from './ensureAuthId';
export { findSessionByToken } from './findSessionByToken';
export { reassignSession, revokeUserSessions } from './sessions';

export const authModule: ServerModule = {
  routes: [
    definePublicRoute(authApi.requestSignInCode, requestSignInCode),
    definePublicRoute(authApi.verifySignInCode, verifySignInCode),
    defineSignedInRoute(authApi.getSession, async ({ session }) => describeSession(session)),
    defineSignedInRoute(authApi.signOutUser, signOutUser),
    defineRoute(authApi.listSessions, listSessions),
    defineCommand(authApi.revokeSession, revokeSession),
  ],
  jobs: [purgeExpiredCredentialsJob],
};
