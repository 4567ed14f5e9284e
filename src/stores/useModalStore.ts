import { create } from 'zustand';

export const useModalStore = create(() => ({ openCount: 0 }));

function addToOpenCount(difference: number): void {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

/** Counts a modal as open. Returns the function that counts it as closed. */
export function registerOpenModal(): () => void {
  addToOpenCount(1);
  return () => addToOpenCount(-1);
}
