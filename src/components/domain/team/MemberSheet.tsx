import { useTranslation } from 'react-i18next';
import { teamApi, type Member } from '@persiana/contracts/team';
import { FormSheet, SwitchField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import { MembershipFields } from './MembershipFields';

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { t } = useTranslation('team');
  const form = useApiForm(teamApi.updateMember, {
    defaultValues: { ...member, userId: member.id },
    onSuccess() {
      showToast(t('form.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={member.name} onClose={onClose}>
      <AppText color="muted">{member.email}</AppText>
      <MembershipFields form={form} />
      <SwitchField
        form={form}
        name="isActive"
        label={t('form.isActive')}
        hint={t('form.isActiveHint')}
      />
    </FormSheet>
  );
}
