/** The products as they were read from the file, one row for each variant. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import { PreviewSection } from '../spreadsheets';

function listPreviewRows({ name, sku, variants }: ImportedProduct) {
  return variants.map(({ attrs, barcode, price, stock }) => ({
    name: formatVariantName(name, attrs),
    code: barcode ?? sku ?? '',
    price,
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
          render: ({ stock }) => (stock === undefined ? '–' : formatQuantity(stock)),
        },
        {
          title: t('columns.price'),
          flex: 1.3,
          isNumeric: true,
          render: ({ price }) => formatMoney(price),
        },
      ]}
      describeItem={({ name, code, price, stock }) => ({
        title: name,
        subtitle: [
          code,
          stock !== undefined && t('review.stock', { quantity: formatQuantity(stock) }),
        ]
          .filter(Boolean)
          .join(' · '),
        value: formatMoney(price),
      })}
    />
  );
}
