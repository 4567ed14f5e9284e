import type { Session, SessionBranch } from '@persiana/contracts/auth';

/** Where the user can work. Archived branches stay in the session for their history. */
export function listActiveBranches({ branches }: Session): SessionBranch[] {
  return branches.filter(({ isArchived }) => !isArchived);
}
