import { useEffect, useId } from 'react';
import { registerOpenModal, useModalStore } from '@/stores/useModalStore';
import { useBackButton } from './useBackButton';

/**
 * Closes a modal with Android's back button, and hides it from TalkBack while another one covers it.
 * Returns props for the modal's root view.
 */
export function useModalDismissal(onClose: () => void) {
  const modalId = useId();
  const isCovered = useModalStore(({ openIds }) => openIds.slice(0, -1).includes(modalId));
  useBackButton(onClose);
  useEffect(() => registerOpenModal(modalId), [modalId]);
  return { 'aria-hidden': isCovered };
}
