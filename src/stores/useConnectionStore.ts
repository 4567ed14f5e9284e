import { create } from 'zustand';

/** Online means that our server answers; a working Wi-Fi is not enough. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (useConnectionStore.getState().isOnline !== isOnline)
    useConnectionStore.setState({ isOnline });
}
