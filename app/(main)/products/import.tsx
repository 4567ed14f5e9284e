import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { priceListsApi, type PriceList } from '@persiana/contracts/priceLists';
import { omitRetailList } from '@persiana/domain/pricing/priceLists';
import type { ProductField } from '@persiana/domain/productImport/productFields';
import { readProducts } from '@persiana/domain/productImport/readProducts';
import { readProductTable } from '@persiana/domain/productImport/readProductTable';
import { isTableReady } from '@persiana/domain/spreadsheets/table';
import { ConfirmStep } from '@/components/domain/productImport/ConfirmStep';
import { DoneStep } from '@/components/domain/productImport/DoneStep';
import { PickStep } from '@/components/domain/productImport/PickStep';
import { ReviewStep } from '@/components/domain/productImport/ReviewStep';
import { FormLoader } from '@/components/forms';
import { useProductImport } from '@/hooks/productImport/useProductImport';
import { useSpreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';
import { useApiQuery } from '@/hooks/useApiQuery';

function ImportSteps({ priceLists }: { priceLists: PriceList[] }) {
  const priceListNames = omitRetailList(priceLists).map(({ name }) => name);
  const spreadsheet = useSpreadsheet<ProductField>((sheets, choices) =>
    readProductTable(sheets, choices, priceListNames),
  );
  const flow = useProductImport();
  const [supplier, setSupplier] = useState('');
  const table = spreadsheet.loaded?.table;
  const reading = useMemo(
    () => (table && isTableReady(table) ? readProducts(table) : null),
    [table],
  );

  if (!table) return <PickStep spreadsheet={spreadsheet} />;
  if (reading && flow.totals) return <DoneStep reading={reading} totals={flow.totals} />;
  if (reading && flow.staged)
    return <ConfirmStep reading={reading} staged={flow.staged} flow={flow} />;
  return (
    <ReviewStep
      spreadsheet={spreadsheet}
      reading={reading}
      flow={flow}
      supplier={supplier}
      onChangeSupplier={setSupplier}
    />
  );
}

export default function ProductImportScreen() {
  const { t } = useTranslation('productImport');
  const query = useApiQuery(priceListsApi.listPriceLists, {});
  return (
    <FormLoader query={query} title={t('title')} parent="/products" permission="products.edit">
      {({ items }) => <ImportSteps priceLists={items} />}
    </FormLoader>
  );
}
