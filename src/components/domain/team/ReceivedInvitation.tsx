import { useTranslation } from 'react-i18next';
import type { OwnInvitation } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { ListRow, PillButton, RowPanel, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { acceptInvitation } from '@/services/session/sessionActions';

export function ReceivedInvitation({ invitation }: { invitation: OwnInvitation }) {
  const { t } = useTranslation('auth');
  const joinBusiness = useAction(() => acceptInvitation(invitation.id));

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
        loading={joinBusiness.isPending}
        onPress={joinBusiness.run}
      />
    </Stack>
  );
}
