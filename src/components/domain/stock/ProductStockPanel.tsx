/** A product's stock: by branch if it has one variant, and otherwise a row for each variant. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductDetail } from '@persiana/contracts/products';
import { stockApi } from '@persiana/contracts/stock';
import { ListRow, PillButton, QueryView, RowPanel, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { BranchFilter } from '../filters/BranchFilter';
import { describeStockSummary } from './describeStockSummary';
import { VariantStockView } from './VariantStockView';

function VariantListSection({ productId }: { productId: string }) {
  const { t } = useTranslation('stock');
  const [branchId, setBranchId] = useState<string | undefined>(useWorkspace().branch.id);
  const query = usePagedQuery(stockApi.listStock, { productId, branchId });
  return (
    <Section title={t('byVariant')}>
      <BranchFilter permission="stock.view" value={branchId} onChange={setBranchId} />
      <QueryView query={query}>
        {(variants) => (
          <RowPanel>
            {variants.map((variant) => (
              <ListRow
                key={variant.id}
                {...describeStockSummary(variant)}
                onPress={() => router.push(`/stock/${variant.id}`)}
              />
            ))}
          </RowPanel>
        )}
      </QueryView>
      {query.hasMore && (
        <PillButton variant="text" label={t('showMore')} onPress={() => query.loadMore?.()} />
      )}
    </Section>
  );
}

export function ProductStockPanel({ product }: { product: ProductDetail }) {
  const [firstVariant] = product.variants;
  if (firstVariant && product.variants.length === 1) {
    return <VariantStockView variantId={firstVariant.variantId} />;
  }
  return <VariantListSection productId={product.id} />;
}
