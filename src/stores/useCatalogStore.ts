import { create } from 'zustand';
import type { CustomerSummary } from '@persiana/contracts/customers';
import type { LotBalance } from '@persiana/domain/stock/lots';
import type { ReplicaView } from '@/persistence/feedReplica';
import type { CatalogIndex, LocalVariant } from '@/services/pos/catalogIndex';

export interface LocalCatalog extends CatalogIndex {
  getVariant(variantId: string): LocalVariant | undefined;
}

export interface LocalCustomer extends CustomerSummary {
  searchText: string;
}

/** What the counter keeps on the device. Each part is null until it is restored or downloaded. */
export interface CatalogState {
  catalog: LocalCatalog | null;
  stock: ReplicaView<LotBalance[]> | null;
  customers: ReplicaView<LocalCustomer> | null;
  /** Why the last download failed. */
  error: Error | null;
}

export const useCatalogStore = create<CatalogState>(() => ({
  catalog: null,
  stock: null,
  customers: null,
  error: null,
}));
