import { useMemo } from 'react';
import { readProducts } from '@persiana/domain/productImport/readProducts';
import { readProductTable } from '@persiana/domain/productImport/readProductTable';
import { isTableReady } from '@persiana/domain/spreadsheets/table';
import { ConfirmStep } from '@/components/domain/productImport/ConfirmStep';
import { DoneStep } from '@/components/domain/productImport/DoneStep';
import { PickStep } from '@/components/domain/productImport/PickStep';
import { ReviewStep } from '@/components/domain/productImport/ReviewStep';
import { useProductImport } from '@/hooks/productImport/useProductImport';
import { useSpreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';

export default function ProductImportScreen() {
  const spreadsheet = useSpreadsheet(readProductTable);
  const flow = useProductImport();
  const table = spreadsheet.loaded?.table;
  const reading = useMemo(
    () => (table && isTableReady(table) ? readProducts(table) : null),
    [table],
  );

  if (!table) return <PickStep spreadsheet={spreadsheet} />;
  if (reading && flow.totals) return <DoneStep reading={reading} totals={flow.totals} />;
  if (reading && flow.staged)
    return <ConfirmStep reading={reading} staged={flow.staged} flow={flow} />;
  return <ReviewStep spreadsheet={spreadsheet} reading={reading} flow={flow} />;
}
