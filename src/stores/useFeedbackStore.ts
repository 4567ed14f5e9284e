import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: { message: string } | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, confirmation: null }));

export function showToast(message: string): void {
  useFeedbackStore.setState({ toast: { message } });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useFeedbackStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) => {
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
