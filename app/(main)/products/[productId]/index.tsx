import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductView } from '@/components/domain/products/detail/ProductView';
import { Page } from '@/components/ui';

export default function ProductScreen() {
  const { t } = useTranslation('products');
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <Page title={t('detail.title')} parent="/products" permission="products.view" isNarrow>
      <ProductView productId={productId} />
    </Page>
  );
}
