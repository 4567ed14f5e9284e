import { useTranslation } from 'react-i18next';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { BranchList } from '@/components/domain/auth/BranchList';
import { ListRow, RowPanel, Section } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { signOutUser } from '@/services/session/sessionActions';
import { requestConfirmation } from '@/stores/useFeedbackStore';

/** Who is signed in, the branch switch, and sign-out. */
export function AccountPanel({ onDone }: { onDone?(): void }) {
  const { t } = useTranslation('navigation');
  const { user, branch, activeBranches } = useWorkspace();

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: t('signOutTitle'),
      message: t('signOutBody'),
      confirmLabel: t('signOut'),
    };
    if (await requestConfirmation(question)) await signOutUser();
  }

  return (
    <>
      {activeBranches.length > 1 && (
        <Section title={t('changeBranch')}>
          <BranchList branches={activeBranches} currentId={branch.id} onSelected={onDone} />
        </Section>
      )}
      <RowPanel>
        <ListRow
          icon="person-outline"
          title={user.name}
          subtitle={`${ROLE_LABELS[branch.role]} · ${user.email}`}
        />
        <ListRow
          icon="log-out-outline"
          title={t('signOut')}
          hidesChevron
          onPress={confirmSignOut}
        />
      </RowPanel>
    </>
  );
}
