import { assertBranchAccess, isPermitted, type RequestContext } from '../../http/context';
import { createForbiddenError } from '../../http/errors';

/** A register is available to the user who opened it and to the managers of its branch. */
export function assertRegisterAccess(
  context: RequestContext,
  { branchId, userId }: { branchId: string; userId: string },
): void {
  assertBranchAccess(context, branchId);
  if (userId !== context.userId && !isPermitted(context, 'registers.approve', branchId)) {
    throw createForbiddenError('Esta caja es de otra persona.');
  }
}
