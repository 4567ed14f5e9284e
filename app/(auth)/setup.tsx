import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/domain/auth/AuthPage';
import { BusinessSetupForm } from '@/components/domain/auth/BusinessSetupForm';
import { ReceivedInvitations } from '@/components/domain/team/ReceivedInvitations';
import { PillButton } from '@/components/ui';
import { signOut } from '@/services/session/sessionActions';

export default function SetupScreen() {
  const { t } = useTranslation('auth');
  return (
    <AuthPage title={t('setup.title')} body={t('setup.body')}>
      <ReceivedInvitations />
      <BusinessSetupForm />
      <PillButton variant="text" label={t('code.changeEmail')} onPress={signOut} />
    </AuthPage>
  );
}
