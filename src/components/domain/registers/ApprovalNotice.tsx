import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { Notice } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';

export function ApprovalNotice() {
  const { t } = useTranslation('registers');
  const canApprove = usePermission('registers.approve');
  const query = usePagedQuery(
    registersApi.listRegisters,
    { status: 'closed' },
    { enabled: canApprove },
  );
  if (!canApprove || !query.data?.length) return null;
  return (
    <Notice
      tone="caution"
      message={t('awaitingApproval')}
      action={{ label: t('review'), onPress: () => router.push('/register/history?status=closed') }}
    />
  );
}
