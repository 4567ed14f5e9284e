import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { teamApi } from '@persiana/contracts/team';
import { AuthPage } from '@/components/domain/auth/AuthPage';
import { BusinessSetupForm } from '@/components/domain/auth/BusinessSetupForm';
import { ReceivedInvitation } from '@/components/domain/team/ReceivedInvitation';
import { PillButton, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { signOutUser } from '@/services/session/sessionActions';

export default function SetupScreen() {
  const { t } = useTranslation('auth');
  const invitations = useApiQuery(teamApi.listOwnInvitations, {}).data?.items ?? [];
  const [isCreatingBusiness, setIsCreatingBusiness] = useState(false);
  const changeEmailButton = (
    <PillButton variant="text" label={t('code.changeEmail')} onPress={signOutUser} />
  );

  // Invitations come before the form, so that an employee does not create a business by mistake.
  if (invitations.length > 0 && !isCreatingBusiness) {
    return (
      <AuthPage title={t('invited.title')} body={t('invited.body')}>
        {invitations.map((invitation) => (
          <ReceivedInvitation key={invitation.id} invitation={invitation} />
        ))}
        <Stack gap="none">
          <PillButton
            variant="text"
            label={t('invited.createOwn')}
            onPress={() => setIsCreatingBusiness(true)}
          />
          {changeEmailButton}
        </Stack>
      </AuthPage>
    );
  }

  return (
    <AuthPage title={t('setup.title')} body={t('setup.body')}>
      <BusinessSetupForm />
      {changeEmailButton}
    </AuthPage>
  );
}
