import { createContext, useContext } from 'react';
import type { Session, SessionBranch } from '@persiana/contracts/auth';
import type { BusinessProfile } from '@persiana/contracts/business';
import { hasPermission, type Permission } from '@persiana/domain/access/permissions';

/** Who is working, and where. */
export interface Workspace extends Session {
  business: BusinessProfile;
  branch: SessionBranch;
  /** Where new work can go. `branches` also has the archived ones, for their history. */
  activeBranches: SessionBranch[];
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside the (main) layout');
  return workspace;
}

/** Whether the user's role at the current branch grants `permission`. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useWorkspace().branch.role, permission);
}
