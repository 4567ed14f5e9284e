/** A product's stock: by branch if it has one variant, and otherwise a row for each variant. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockApi, type StockSummary } from '@persiana/contracts/stock';
import { ListRow, PillButton, QueryView, RowPanel, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { describeStockSummary } from './describeStockSummary';
import { VariantStockView } from './VariantStockView';

export function ProductStockPanel({ productId }: { productId: string }) {
  const { t } = useTranslation('stock');
  const query = usePagedQuery(stockApi.listStock, { productId });

  function renderVariants(variants: StockSummary[]) {
    const [firstVariant] = variants;
    if (!firstVariant) return null;
    if (variants.length === 1) return <VariantStockView variantId={firstVariant.id} />;
    return (
      <Section title={t('byVariant')}>
        <RowPanel>
          {variants.map((variant) => (
            <ListRow
              key={variant.id}
              {...describeStockSummary(variant)}
              onPress={() => router.push(`/stock/${variant.id}`)}
            />
          ))}
        </RowPanel>
        {query.hasMore && (
          <PillButton variant="text" label={t('showMore')} onPress={() => query.loadMore?.()} />
        )}
      </Section>
    );
  }

  return <QueryView query={query}>{renderVariants}</QueryView>;
}
