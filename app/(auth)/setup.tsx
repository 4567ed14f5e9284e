import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { teamApi } from '@persiana/contracts/team';
import { AuthPage } from '@/components/domain/auth/AuthPage';
import { BusinessSetupForm } from '@/components/domain/auth/BusinessSetupForm';
import { ReceivedInvitation } from '@/components/domain/team/ReceivedInvitation';
import { PillButton, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { signOutUser } from '@/services/session/sessionActions';

/** A user with no business has no event stream. */
const INVITATION_QUERY_OPTIONS = { pollIntervalMs: 5000, isPersisted: false };

export default function SetupScreen() {
  const { t } = useTranslation('auth');
  const { data } = useApiQuery(teamApi.listOwnInvitations, {}, INVITATION_QUERY_OPTIONS);
  const invitations = data?.items ?? [];
  const [isCreatingBusiness, setIsCreatingBusiness] = useState(false);
  // Invitations come before the form, so that an employee does not create a business by mistake.
  const step = invitations.length > 0 && !isCreatingBusiness ? 'invited' : 'setup';

  return (
    <AuthPage title={t(`${step}.title`)} body={t(`${step}.body`)}>
      {step === 'invited' &&
        invitations.map((invitation) => (
          <ReceivedInvitation key={invitation.id} invitation={invitation} />
        ))}
      {/* Stays mounted, so that an invitation that arrives does not discard the typed text. */}
      <Stack gap="lg" style={step === 'invited' && styles.hidden}>
        <BusinessSetupForm />
      </Stack>
      <Stack gap="none">
        {invitations.length > 0 && (
          <PillButton
            variant="text"
            label={t(isCreatingBusiness ? 'invited.show' : 'invited.createOwn')}
            onPress={() => setIsCreatingBusiness(!isCreatingBusiness)}
          />
        )}
        <PillButton variant="text" label={t('code.changeEmail')} onPress={signOutUser} />
      </Stack>
    </AuthPage>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
