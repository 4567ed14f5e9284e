import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

/** What to do about a queued sale that the server answered with an error. */
export function FailedSaleAdvice() {
  const { t } = useTranslation('offline');
  const isManager = usePermission('sales.override');
  const nextStep = t(isManager ? 'queue.advice.manager' : 'queue.advice.cashier');
  return <Notice message={`${t('queue.advice.kept')} ${nextStep}`} />;
}
