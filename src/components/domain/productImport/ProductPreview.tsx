/** The products as they were read from the file, one row for each variant. */
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import { AppText, Stack } from '@/components/ui';
import { PreviewSection } from '../spreadsheets';

function listPreviewRows({ name, sku, variants }: ImportedProduct) {
  return variants.map(({ attrs, barcode, price, listPrices = {}, stock }) => ({
    name: formatVariantName(name, attrs),
    code: barcode ?? sku ?? '',
    price: price === undefined ? '' : formatMoney(price),
    listPrices: Object.entries(listPrices).map(
      ([listName, listPrice]) => `${listName} ${formatMoney(listPrice)}`,
    ),
    stock,
  }));
}

export function ProductPreview({ products }: { products: ImportedProduct[] }) {
  const { t } = useTranslation('productImport');
  const rows = useMemo(() => products.flatMap(listPreviewRows), [products]);
  return (
    <PreviewSection
      title={t(rows.length > products.length ? 'review.variants' : 'review.products')}
      items={rows}
      columns={[
        { title: t('columns.product'), flex: 2.2, render: ({ name }) => name },
        { title: t('columns.code'), flex: 1.3, render: ({ code }) => code },
        {
          title: t('columns.stock'),
          flex: 0.6,
          isNumeric: true,
          render: ({ stock }) => (stock === undefined ? '–' : formatQuantityValue(stock)),
        },
        {
          title: t('columns.price'),
          flex: 1.7,
          isNumeric: true,
          render: ({ price, listPrices }) => (
            <Stack gap="none" align="flex-end">
              {price ? <AppText variant="number">{price}</AppText> : null}
              {listPrices.map((text) => (
                <AppText key={text} variant="caption">
                  {text}
                </AppText>
              ))}
            </Stack>
          ),
        },
      ]}
      describeItem={({ name, code, price, listPrices, stock }) => ({
        title: name,
        subtitle: compact([
          code,
          stock !== undefined && t('review.stock', { quantity: formatQuantityValue(stock) }),
          ...listPrices,
        ]).join(' · '),
        value: price,
      })}
    />
  );
}
