import { isNil } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { registersApi, type ShiftDetail } from '@persiana/contracts/registers';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { ApiError } from '@/services/api/ApiError';
import { sendQueuedSales } from '@/services/pos/sendQueuedSales';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useSchemaForm } from '../useSchemaForm';
import { useSendCommand } from '../useSendCommand';

const countSchema = registersApi.closeRegister.input.pick({ counted: true, note: true });

export const NON_CASH_METHODS = ['terminal', 'transfer', 'online'] as const;

export function useCloseRegisterForm(shift: ShiftDetail, onClosed: () => void) {
  const { t } = useTranslation('registers');
  const closeRegister = useSendCommand(registersApi.closeRegister);
  const form = useSchemaForm(countSchema, {
    defaultValues: { counted: {}, note: '' },
    async onSubmit(count): Promise<void> {
      assertUsedMethodsAreCounted();
      if (!(await flushQueue())) return;
      await closeRegister({ registerId: shift.id, ...count }).catch(explainRefusal);
      onClosed();
    },
  });

  function assertUsedMethodsAreCounted(): void {
    const counts = form.getValues('counted');
    const method = NON_CASH_METHODS.find((name) => shift.expected[name] && isNil(counts[name]));
    if (method)
      throw new RuleViolation('count_required', t('close.countRequired'), `counted.${method}`);
  }

  /** Resolves with whether to go on. A sale that the server refuses must not keep a register open. */
  async function flushQueue(): Promise<boolean> {
    const unsentCount = await sendQueuedSales();
    if (unsentCount === 0) return true;
    if (!useConnectionStore.getState().isOnline)
      throw new RuleViolation('offline', t('close.offline'));
    return requestConfirmation({
      title: t('close.unsent.title', { count: unsentCount }),
      message: t('close.unsent.body'),
      confirmLabel: t('close.unsent.confirm'),
    });
  }

  function explainRefusal(error: unknown): never {
    if (!(error instanceof ApiError) || error.code !== 'note_required') throw error;
    form.setError('note', { message: t('close.noteRequired') }, { shouldFocus: true });
    // With no field, the cause is shown in the footer, which stays in view on a phone.
    throw new RuleViolation(error.code, error.message);
  }

  return form;
}
