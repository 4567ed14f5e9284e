import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { productsApi, type ProductFilter, type ProductSummary } from '@persiana/contracts/products';
import { isGtin } from '@persiana/domain/catalog/barcode';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, DataList, NoResultsView, PillButton, Row, Stack } from '@/components/ui';
import { useProductGroups } from '@/hooks/products/useProductGroups';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import { Thumbnail } from '../../images/Thumbnail';
import { NoProductsView } from '../NoProductsView';

const TABLE_THUMBNAIL_SIZE = 38;

interface ProductListProps {
  filter: ProductFilter;
  selectedId: string | null;
  onSelect(productId: string): void;
}

function EmptyView({ filter }: Pick<ProductListProps, 'filter'>) {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  const { search = '', view, categoryId, brandId, supplierId } = filter;
  if (view === 'all' && !search && !categoryId && !brandId && !supplierId)
    return <NoProductsView />;
  return (
    <NoResultsView>
      {canEdit && isGtin(search) && (
        <PillButton
          icon="add"
          label={t('addWithBarcode')}
          onPress={() => router.push(`/products/new?barcode=${search}`)}
        />
      )}
    </NoResultsView>
  );
}

export function ProductList({ filter, selectedId, onSelect }: ProductListProps) {
  const { t } = useTranslation('products');
  const query = usePagedQuery(productsApi.listProducts, filter);
  const { categories } = useProductGroups();

  const formatStock = ({ available, unit }: ProductSummary) =>
    formatQuantityWithUnit(available, unit);
  const describeVariants = ({ variantCount: count }: ProductSummary) =>
    count > 1 && t('variantCount', { count });
  const renderNameCell = (product: ProductSummary) => (
    <Row gap="md">
      <Thumbnail imageId={product.imageId} size={TABLE_THUMBNAIL_SIZE} />
      <Stack fill gap="none">
        <AppText variant="strong" numberOfLines={2}>
          {product.name}
        </AppText>
        {product.variantCount > 1 && (
          <AppText variant="caption">{describeVariants(product)}</AppText>
        )}
      </Stack>
    </Row>
  );
  return (
    <DataList
      query={query}
      selectedId={selectedId}
      onPressItem={({ id }) => onSelect(id)}
      empty={<EmptyView filter={filter} />}
      columns={[
        { title: t('columns.name'), flex: 3, render: renderNameCell },
        {
          title: t('groups.category'),
          render: ({ categoryId }) => categories.find(({ id }) => id === categoryId)?.name,
        },
        { title: t('columns.sku'), render: ({ sku }) => sku },
        { title: t('columns.stock'), isNumeric: true, render: formatStock },
        {
          title: t('columns.price'),
          isNumeric: true,
          render: ({ lowestPrice }) => formatMoney(lowestPrice),
        },
      ]}
      describeItem={(product) => ({
        leading: <Thumbnail imageId={product.imageId} />,
        title: product.name,
        subtitle: compact([
          t('stock', { quantity: formatStock(product) }),
          describeVariants(product),
        ]).join(' · '),
        value: formatMoney(product.lowestPrice),
      })}
    />
  );
}
