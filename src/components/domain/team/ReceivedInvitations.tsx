/** Lets a new account join a business instead of creating one. */
import { useTranslation } from 'react-i18next';
import { teamApi } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { Notice } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { callApi } from '@/services/api/callApi';
import { refreshSession } from '@/services/session/sessionActions';

export function ReceivedInvitations() {
  const { t } = useTranslation('team');
  const { data } = useApiQuery(teamApi.listOwnInvitations, {});
  const acceptInvitation = useAction((invitationId: string) =>
    // Also after a failure: an earlier attempt may have succeeded and lost its reply.
    callApi(teamApi.acceptInvitation, { invitationId }).finally(refreshSession),
  );
  return data?.items.map(({ id, businessName, role }) => (
    <Notice
      key={id}
      tone="good"
      icon="mail-open-outline"
      message={t('received.message', {
        business: businessName,
        role: ROLE_LABELS[role].toLowerCase(),
      })}
      action={{ label: t('received.accept'), onPress: () => acceptInvitation.run(id) }}
    />
  ));
}
