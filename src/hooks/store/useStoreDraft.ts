import { useState } from 'react';
import { storeApi, type StoreDetail } from '@persiana/contracts/store';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { useSendCommand } from '@/hooks/useSendCommand';

type DraftVersion = Pick<StoreDetail, 'draft' | 'version'>;

export interface EditableStore extends StoreDetail {
  /** Refused if the draft has changed since the render that gave this function. */
  saveDraft(draft: StoreConfig): Promise<void>;
}

/** The store with this device's last saved draft, so that an edit need not wait for a refetch. */
export function useStoreDraft(store: StoreDetail): EditableStore {
  const sendDraft = useSendCommand(storeApi.saveStoreDraft);
  const [saved, setSaved] = useState<DraftVersion | null>(null);
  const current = saved && saved.version > store.version ? { ...store, ...saved } : store;

  async function saveDraft(draft: StoreConfig): Promise<void> {
    const { version } = await sendDraft({ draft, version: current.version });
    setSaved({ draft, version });
  }

  return { ...current, saveDraft };
}
