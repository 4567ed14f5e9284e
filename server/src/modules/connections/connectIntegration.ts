import type { Scope } from '../../db/scope';
import type { IntegrationRole, Integrations } from '../../integrations/services';

/** The outside service of `role` for this business, or null when it is not connected. */
export async function connectIntegration<Role extends IntegrationRole>(
  scope: Scope,
  role: Role,
): Promise<Integrations[Role] | null> {
  return scope.runtime.services.connectors[role](null);
}
