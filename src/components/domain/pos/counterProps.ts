import type { ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import type { PageHeaderProps } from '@/components/ui';
import type { CounterData } from '@/hooks/pos/useCounterData';
import type { ScanResult } from '@/services/pos/catalogIndex';
import type { CounterSale } from '@/services/pos/priceCounterCart';

/** The key that opens each sheet on a computer. */
export const SHEET_KEYS = {
  customer: 'F3',
  discount: 'F4',
  coupon: 'F6',
  options: 'F7',
  parked: 'F8',
  payment: 'F9',
} as const;

export type CounterSheetName = keyof typeof SHEET_KEYS;

export const CUSTOM_LINE_KEY = 'F1';

export interface CatalogProps {
  data: CounterData;
  priceListId: string | null;
  onPick(result: ScanResult): void;
}

export interface ProductSourceProps extends CatalogProps {
  /** Sells an item that is not in the catalog. `query` is what was looked for, if anything. */
  onPickCustom(query: ProductQuery): void;
}

export interface PickerSheetProps extends CatalogProps, ScanResult {
  onClose(): void;
}

export interface SaleProps {
  data: CounterData;
  sale: CounterSale;
}

export interface CounterSheetProps extends SaleProps {
  onClose(): void;
}

export interface CartProps extends SaleProps {
  onOpenSheet(name: CounterSheetName): void;
}

export interface CounterLayoutProps extends CartProps, ProductSourceProps {
  header: PageHeaderProps;
}
