import type { Role } from '@persiana/domain/access/permissions';
import { generateId } from '@persiana/server/db/model';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { ensureAuthId } from '@persiana/server/modules/auth/index';
import type { DevServer } from './startDevServer';

interface NewMember {
  email: string;
  name: string;
  role: Role;
  branchIds: string[];
  commissionRate?: number;
}

/** Adds a user to a business directly, with no invitation. */
export async function insertMember(server: DevServer, businessId: string, member: NewMember) {
  const { email, name, role, branchIds, commissionRate = 0 } = member;
  const userId = generateId();
  const authId = await ensureAuthId(email);
  return runTransaction(createScope(server.runtime, businessId), async (scope) => {
    await scope.insert('users', [{ id: userId, authId, email, name, role, commissionRate }]);
    await scope.insert(
      'branch_assignments',
      branchIds.map((branchId) => ({ id: generateId(), userId, branchId })),
    );
  });
}
