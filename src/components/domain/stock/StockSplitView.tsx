/** A list of variants whose stock opens beside it on a computer, and on its own screen on a phone. */
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SplitView } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { VariantStockView } from './VariantStockView';

interface VariantRow {
  id: string;
  variantId: string;
  name: string;
}

export interface VariantSelection {
  selectedId: string | undefined;
  onPressItem: (row: VariantRow) => void;
}

export function StockSplitView({ children }: { children(selection: VariantSelection): ReactNode }) {
  const isWide = useIsWide();
  const [selectedRow, setSelectedRow] = useState<VariantRow>();

  function openRow(row: VariantRow): void {
    if (isWide) setSelectedRow(row);
    else router.push(`/stock/${row.variantId}`);
  }

  return (
    <SplitView
      detail={
        selectedRow && <VariantStockView key={selectedRow.id} variantId={selectedRow.variantId} />
      }
      detailTitle={selectedRow?.name ?? ''}
      onCloseDetail={() => setSelectedRow(undefined)}
    >
      {children({ selectedId: selectedRow?.id, onPressItem: openRow })}
    </SplitView>
  );
}
