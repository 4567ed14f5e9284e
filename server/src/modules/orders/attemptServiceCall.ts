import type { Scope } from '../../db/scope';
import type { IntegrationRole, Integrations } from '../../integrations/services';
import { connectIntegration } from '../connections';

/** Null when the business is not connected or the call fails. The caller tries again later. */
export async function attemptServiceCall<Role extends IntegrationRole, Result>(
  scope: Scope,
  role: Role,
  call: (service: Integrations[Role]) => Promise<Result>,
): Promise<Result | null> {
  const service = await connectIntegration(scope, role);
  if (!service) return null;
  try {
    return await call(service);
  } catch (err) {
    scope.runtime.logger.warn({ err, role }, 'outside service call failed');
    return null;
  }
}
