import { without } from 'es-toolkit';
import { create } from 'zustand';

/** The open modals, with the front one last. */
export const useModalStore = create<{ openIds: string[] }>(() => ({ openIds: [] }));

/** Puts a modal in front of the open ones. Returns the function that removes it. */
export function registerOpenModal(modalId: string): () => void {
  useModalStore.setState(({ openIds }) => ({ openIds: [...openIds, modalId] }));
  return () => useModalStore.setState(({ openIds }) => ({ openIds: without(openIds, modalId) }));
}
