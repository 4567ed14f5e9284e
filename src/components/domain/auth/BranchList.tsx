import type { SessionBranch } from '@persiana/contracts/auth';
import { ListRow, RowPanel } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { selectBranch } from '@/services/session/sessionActions';

interface BranchListProps {
  branches: SessionBranch[];
  currentId?: string;
  onSelected?(): void;
}

export function BranchList({ branches, currentId, onSelected }: BranchListProps) {
  const switchBranch = useAction(async (branchId: string) => {
    await selectBranch(branchId);
    onSelected?.();
  });
  return (
    <RowPanel>
      {branches.map(({ id, name, address }) => (
        <ListRow
          key={id}
          icon="storefront-outline"
          title={name}
          subtitle={address}
          isSelected={id === currentId}
          onPress={() => switchBranch.run(id)}
        />
      ))}
    </RowPanel>
  );
}
