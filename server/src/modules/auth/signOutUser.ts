import type { SignedInContext } from '../../http/route';
import { UserSession } from './models';

export async function signOutUser({ runtime, session }: SignedInContext) {
  await UserSession.destroy({ where: { id: session.sessionId } });
  // Makes this token's event stream check its session again.
  if (session.business) {
    runtime.events.publish(session.business.id, [{ topic: 'team', branchId: null }]);
  }
  return {};
}
