/** Invitations to a user who already has a business. Accepting one abandons that business. */
import { useTranslation } from 'react-i18next';
import { teamApi, type OwnInvitation } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { AppText, Notice, Panel, PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { acceptInvitation } from '@/services/session/sessionActions';
import { requestConfirmation } from '@/stores/useFeedbackStore';

interface InvitationOfferProps {
  invitation: OwnInvitation;
  refusal: string | null;
}

function InvitationOffer({ invitation, refusal }: InvitationOfferProps) {
  const { t } = useTranslation('auth');
  const names = { current: useWorkspace().business.name, inviting: invitation.businessName };
  const role = ROLE_LABELS[invitation.role].toLowerCase();
  const declineInvitation = useAction(useSendCommand(teamApi.declineInvitation));
  const confirmAcceptance = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('invited.leaveTitle', names),
      message: t('invited.leaveBody', names),
      confirmLabel: t('invited.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await acceptInvitation(invitation.id);
  });

  return (
    <Panel>
      <AppText variant="heading">{t('invited.offer', { ...names, role })}</AppText>
      {refusal ? (
        <Notice tone="caution" message={refusal} />
      ) : (
        <AppText color="muted">{t('invited.offerHint', names)}</AppText>
      )}
      <Row wrap>
        {refusal === null && (
          <PillButton
            label={t('invited.accept')}
            loading={confirmAcceptance.isPending}
            onPress={confirmAcceptance.run}
          />
        )}
        <PillButton
          variant="secondary"
          label={t('invited.decline')}
          loading={declineInvitation.isPending}
          onPress={() => declineInvitation.run({ invitationId: invitation.id })}
        />
      </Row>
    </Panel>
  );
}

export function InvitationOffers() {
  const { data } = useApiQuery(teamApi.listOwnInvitations, {}, { isPersisted: false });
  return data?.items.map((invitation) => (
    <InvitationOffer key={invitation.id} invitation={invitation} refusal={data.refusal} />
  ));
}
