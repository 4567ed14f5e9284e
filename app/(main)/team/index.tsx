import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { teamApi, type Member } from '@persiana/contracts/team';
import { InviteSheet } from '@/components/domain/team/InviteSheet';
import { MemberSheet } from '@/components/domain/team/MemberSheet';
import { MemberTable } from '@/components/domain/team/MemberTable';
import { PendingInvitations } from '@/components/domain/team/PendingInvitations';
import { ListRow, Notice, Page, QueryView, RowPanel, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function TeamScreen() {
  const { t } = useTranslation(['team', 'audit']);
  const query = useApiQuery(teamApi.getTeam, {});
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  const inviteAction = { label: t('invite'), onPress: () => setIsInviting(true) };
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="team.manage"
      actions={[{ ...inviteAction, icon: 'person-add-outline' }]}
    >
      <QueryView query={query}>
        {({ members, invitations }) => (
          <>
            {members.length + invitations.length === 1 && (
              <Notice message={t('firstStep')} action={inviteAction} />
            )}
            <Section title={t('members')}>
              <MemberTable members={members} onSelect={setEditedMember} />
            </Section>
            <PendingInvitations invitations={invitations} />
            <RowPanel>
              <ListRow
                icon="shield-checkmark-outline"
                title={t('audit:title')}
                subtitle={t('audit:subtitle')}
                onPress={() => router.push('/audit')}
              />
            </RowPanel>
          </>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {editedMember && <MemberSheet member={editedMember} onClose={() => setEditedMember(null)} />}
    </Page>
  );
}
