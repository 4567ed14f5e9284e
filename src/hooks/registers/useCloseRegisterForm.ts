import { useTranslation } from 'react-i18next';
import { registersApi, type ShiftDetail } from '@persiana/contracts/registers';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sendQueuedSales } from '@/services/pos/sendQueuedSales';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { useSchemaForm } from '../useSchemaForm';
import { useSendCommand } from '../useSendCommand';

const countSchema = registersApi.closeRegister.input.pick({ counted: true, note: true });

export function useCloseRegisterForm(shift: ShiftDetail, onClosed: () => void) {
  const { t } = useTranslation('registers');
  const closeRegister = useSendCommand(registersApi.closeRegister);

  /** Resolves with whether to go on. A sale that cannot be sent must not keep a register open. */
  async function flushQueue(): Promise<boolean> {
    const unsentCount = await sendQueuedSales();
    if (!useConnectionStore.getState().isOnline)
      throw new RuleViolation('offline', t('close.offline'));
    if (unsentCount === 0) return true;
    return requestConfirmation({
      title: t('close.unsent.title', { count: unsentCount }),
      message: t('close.unsent.body'),
      confirmLabel: t('close.unsent.confirm'),
    });
  }

  return useSchemaForm(countSchema, {
    defaultValues: { counted: {}, note: '' },
    async onSubmit(count) {
      if (!(await flushQueue())) return;
      await closeRegister({ registerId: shift.id, ...count });
      showToast(t('close.done'));
      onClosed();
    },
  });
}
