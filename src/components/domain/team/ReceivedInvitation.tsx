import { useTranslation } from 'react-i18next';
import { teamApi, type OwnInvitation } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { ListRow, PillButton, RowPanel, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { callApi } from '@/services/api/callApi';
import { refreshSession } from '@/services/session/sessionActions';

export function ReceivedInvitation({ invitation }: { invitation: OwnInvitation }) {
  const { t } = useTranslation('auth');
  const acceptInvitation = useAction(() =>
    // Also after a failure: an earlier attempt may have succeeded and lost its reply.
    callApi(teamApi.acceptInvitation, { invitationId: invitation.id }).finally(refreshSession),
  );

  return (
    <Stack>
      <RowPanel>
        <ListRow
          icon="storefront-outline"
          title={invitation.businessName}
          subtitle={ROLE_LABELS[invitation.role]}
        />
      </RowPanel>
      <PillButton
        label={t('invited.accept')}
        loading={acceptInvitation.isPending}
        onPress={acceptInvitation.run}
      />
    </Stack>
  );
}
