import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/domain/auth/AuthPage';
import { BranchList } from '@/components/domain/auth/BranchList';
import { Notice, PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { listActiveBranches } from '@/services/session/listActiveBranches';
import { refreshSession, signOutUser } from '@/services/session/sessionActions';
import { useSessionStore } from '@/stores/useSessionStore';

export default function BranchScreen() {
  const { t } = useTranslation('auth');
  const session = useSessionStore((state) => state.session);
  const branches = session ? listActiveBranches(session) : [];
  const refreshBranches = useAction(refreshSession);

  return (
    <AuthPage title={t('branch.title')} body={t('branch.body')}>
      {branches.length > 0 ? (
        <BranchList branches={branches} />
      ) : (
        <>
          <Notice tone="caution" message={t('branch.none')} />
          <PillButton
            label={t('branch.refresh')}
            loading={refreshBranches.isPending}
            onPress={refreshBranches.run}
          />
        </>
      )}
      <PillButton variant="text" label={t('code.changeEmail')} onPress={signOutUser} />
    </AuthPage>
  );
}
