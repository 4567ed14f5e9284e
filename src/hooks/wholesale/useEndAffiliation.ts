import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

/** Confirms first, in the words that fit `kind`. */
export function useEndAffiliation(kind: 'end' | 'decline' | 'withdraw', onEnded?: () => void) {
  const { t } = useTranslation('wholesale');
  const sendEnd = useSendCommand(wholesaleApi.endAffiliation);
  const label = t(`closing.${kind}.label`);
  const action = useAction(async ({ id, name }: { id: string; name: string }) => {
    const isConfirmed = await requestConfirmation({
      title: t(`closing.${kind}.title`, { name }),
      message: t(`closing.${kind}.body`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendEnd({ affiliationId: id });
    onEnded?.();
  });
  return { ...action, label };
}
