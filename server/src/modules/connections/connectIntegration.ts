import type { Scope } from '../../db/scope';
import type { IntegrationRole, Integrations } from '../../integrations/services';
import { decryptCredential, deriveKey } from './credentialCipher';
import { Credential } from './models';

export async function findCredential(scope: Scope, role: IntegrationRole): Promise<string | null> {
  const key = deriveKey(scope, role);
  if (!key) return null;
  const { businessId, transaction } = scope;
  const stored = await Credential.findOne({ where: { businessId, role }, transaction });
  return stored && decryptCredential(key, stored.ciphertext);
}

/** The outside service of `role` for this business, or null when it is not connected. */
export async function connectIntegration<Role extends IntegrationRole>(
  scope: Scope,
  role: Role,
): Promise<Integrations[Role] | null> {
  return scope.runtime.services.connectors[role](await findCredential(scope, role));
}
