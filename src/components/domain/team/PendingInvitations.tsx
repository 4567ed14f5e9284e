import { useTranslation } from 'react-i18next';
import type { OutputOf } from '@persiana/contracts/core/endpoint';
import { teamApi } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { IconAction, ListRow, RowPanel, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function PendingInvitations({
  invitations,
}: Pick<OutputOf<typeof teamApi.getTeam>, 'invitations'>) {
  const { t } = useTranslation('team');
  const sendCancellation = useSendCommand(teamApi.cancelInvitation);
  const cancelInvitation = useAction(async (invitationId: string, name: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.cancelTitle'),
      message: t('invitations.cancelBody', { name }),
      confirmLabel: t('invitations.cancelConfirm'),
      cancelLabel: t('invitations.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendCancellation({ invitationId });
  });

  if (invitations.length === 0) return null;
  return (
    <Section title={t('invitations.title')}>
      <RowPanel>
        {invitations.map(({ id, name, email, role, expiresAt }) => (
          <ListRow
            key={id}
            icon="mail-outline"
            title={name}
            subtitle={t('invitations.detail', {
              email,
              role: ROLE_LABELS[role],
              date: formatDate(getBusinessDate(expiresAt)),
            })}
            trailing={
              <IconAction
                icon="close"
                label={t('invitations.cancel', { name })}
                onPress={() => cancelInvitation.run(id, name)}
              />
            }
          />
        ))}
      </RowPanel>
    </Section>
  );
}
