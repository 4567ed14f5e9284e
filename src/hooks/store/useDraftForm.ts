import { useState } from 'react';
import { storeConfigSchema } from '@persiana/contracts/storeConfig';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { EditableStore } from './useStoreDraft';

export interface StoreSheetProps {
  store: EditableStore;
  onClose(): void;
}

/** A form over the whole draft, of which each settings sheet shows a few fields. */
export function useDraftForm({ store, onClose }: StoreSheetProps) {
  // The store as it was when the sheet opened, so that saving cannot undo another person's edit.
  const [{ draft, saveDraft }] = useState(store);
  return useSchemaForm(storeConfigSchema, {
    defaultValues: draft,
    async onSubmit(values) {
      await saveDraft(values);
      onClose();
    },
  });
}
