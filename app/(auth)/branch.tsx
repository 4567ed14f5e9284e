import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/domain/auth/AuthPage';
import { BranchList } from '@/components/domain/auth/BranchList';
import { Notice, PillButton } from '@/components/ui';
import { signOut } from '@/services/session/sessionActions';
import { useSessionStore } from '@/stores/useSessionStore';

export default function BranchScreen() {
  const { t } = useTranslation('auth');
  const branches = useSessionStore((state) => state.session?.branches);
  return (
    <AuthPage title={t('branch.title')} body={t('branch.body')}>
      {branches?.length ? (
        <BranchList branches={branches} />
      ) : (
        <Notice tone="caution" message={t('branch.none')} />
      )}
      <PillButton variant="text" label={t('code.changeEmail')} onPress={signOut} />
    </AuthPage>
  );
}
