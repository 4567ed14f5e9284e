import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.body'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before any way of leaving the screen loses what was typed. */
export function useDiscardGuard(hasUnsavedChanges: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges(), async ({ data }) => {
    if (!hasUnsavedChanges() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
