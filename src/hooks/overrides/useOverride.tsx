import { useState } from 'react';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { OverrideSheet, type OverrideRequest } from '@/components/domain/overrides/OverrideSheet';
import { useWorkspace } from '../useWorkspace';

/** Null when the sheet was dismissed. `overrideId` is null for a manager, who needs none. */
type OverrideResult = { overrideId: string | null } | null;

interface PendingRequest {
  request: OverrideRequest;
  resolve(result: OverrideResult): void;
}

/** Gets a manager's authorization for a command. The caller renders `overrideSheet`. */
export function useOverride() {
  const { branches } = useWorkspace();
  const [pending, setPending] = useState<PendingRequest | null>(null);

  async function requestOverride(request: OverrideRequest): Promise<OverrideResult> {
    const isManager = listPermittedBranchIds(branches, 'sales.override').includes(request.branchId);
    if (isManager || request.actions.length === 0) return { overrideId: null };
    return new Promise((resolve) => setPending({ request, resolve }));
  }

  function settleRequest(result: OverrideResult): void {
    setPending(null);
    pending?.resolve(result);
  }

  const overrideSheet = pending && (
    <OverrideSheet
      request={pending.request}
      onGrant={(overrideId) => settleRequest({ overrideId })}
      onClose={() => settleRequest(null)}
    />
  );
  return { requestOverride, overrideSheet };
}
