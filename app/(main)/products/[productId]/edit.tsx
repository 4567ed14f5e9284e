import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { productsApi } from '@persiana/contracts/products';
import { ProductFormPage } from '@/components/domain/products/form/ProductFormPage';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';

export default function EditProductScreen() {
  const { t } = useTranslation('products');
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const query = useApiQuery(productsApi.getProduct, { productId });
  const editProduct = useSendCommand(productsApi.editProduct);
  const header = { title: t('form.editTitle'), parent: `/products/${productId}` } as const;
  return (
    <FormLoader query={query} permission="products.edit" {...header}>
      {(product) => (
        <ProductFormPage
          {...header}
          product={product}
          onSave={(definition) =>
            editProduct({ ...definition, productId, version: product.version })
          }
        />
      )}
    </FormLoader>
  );
}
