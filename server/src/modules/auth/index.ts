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
import { signOut } from './signOut';
import { verifySignInCode } from './verifySignInCode';

export { ensureAuthId } from './ensureAuthId';
export { findSessionByToken } from './findSessionByToken';
export { revokeUserSessions } from './sessions';

export const authModule: ServerModule = {
  routes: [
    definePublicRoute(authApi.requestSignInCode, requestSignInCode),
    definePublicRoute(authApi.verifySignInCode, verifySignInCode),
    defineSignedInRoute(authApi.getSession, async ({ session }) => describeSession(session)),
    defineSignedInRoute(authApi.signOut, signOut),
    defineRoute(authApi.listSessions, listSessions),
    defineCommand(authApi.revokeSession, revokeSession),
  ],
  jobs: [purgeExpiredCredentialsJob],
};
