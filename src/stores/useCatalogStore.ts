import { create } from 'zustand';
import type { CatalogEntry } from '@persiana/contracts/sync';

export interface SearchableEntry extends CatalogEntry {
  name: string;
  searchText: string;
}

export const useCatalogStore = create<{ entries: SearchableEntry[] | null }>(() => ({
  entries: null,
}));
