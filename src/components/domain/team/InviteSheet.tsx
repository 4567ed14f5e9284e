import { useTranslation } from 'react-i18next';
import { teamApi } from '@persiana/contracts/team';
import { EmailField, FormSheet } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';
import { MembershipFields } from './MembershipFields';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('team');
  const { branch } = useWorkspace();
  const form = useApiForm(teamApi.inviteMember, {
    defaultValues: {
      role: 'cashier',
      assignments: [{ branchId: branch.id, role: null }],
      commissionRate: 0,
    },
    onSuccess(_output, { email }) {
      showToast(t('form.invited', { email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('form.inviteTitle')}
      submitLabel={t('form.send')}
      onClose={onClose}
    >
      <EmailField form={form} name="email" label={t('form.email')} />
      <MembershipFields form={form} />
    </FormSheet>
  );
}
