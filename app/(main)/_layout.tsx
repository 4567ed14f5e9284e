import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { WorkspaceShell } from '@/components/shell/WorkspaceShell';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { listActiveBranches } from '@/services/session/listActiveBranches';
import { useSessionStore } from '@/stores/useSessionStore';

export default function MainLayout() {
  const token = useSessionStore((state) => state.token);
  const session = useSessionStore((state) => state.session);
  const branchId = useSessionStore((state) => state.branchId);
  const workspace = useMemo(() => {
    const branch = session?.branches.find(({ id }) => id === branchId);
    if (!session?.business || !branch) return null;
    const activeBranches = listActiveBranches(session);
    return { ...session, business: session.business, branch, activeBranches };
  }, [session, branchId]);

  if (!workspace || !token) return null;
  return (
    <WorkspaceContext value={workspace}>
      <WorkspaceShell token={token}>
        {/* The key discards screens and forms that were opened for another branch. */}
        <Stack key={branchId} screenOptions={{ headerShown: false }} />
      </WorkspaceShell>
    </WorkspaceContext>
  );
}
