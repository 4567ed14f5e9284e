import { CONNECTION_ROLES, type Connection } from '@persiana/contracts/connections';
import type { Scope } from '../../db/scope';
import type { IntegrationRole } from '../../integrations/services';
import { getGatewayUrls } from '../../settings';
import { findCredential } from './connectIntegration';

async function getConnection(scope: Scope, role: IntegrationRole): Promise<Connection> {
  const { services, settings } = scope.runtime;
  const credential = await findCredential(scope, role);
  const connection = { role, hasCredential: credential !== null };
  if (services.connectors[role](credential)) return { ...connection, status: 'connected' };
  return {
    ...connection,
    status: getGatewayUrls(settings)[role] ? 'needsCredential' : 'noGateway',
  };
}

export async function listConnections(scope: Scope) {
  return { items: await Promise.all(CONNECTION_ROLES.map((role) => getConnection(scope, role))) };
}
