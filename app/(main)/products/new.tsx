import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { productsApi } from '@persiana/contracts/products';
import { ProductFormPage } from '@/components/domain/products/form/ProductFormPage';
import { useSendCommand } from '@/hooks/useSendCommand';

export default function NewProductScreen() {
  const { t } = useTranslation('products');
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const createProduct = useSendCommand(productsApi.createProduct);
  return (
    <ProductFormPage
      title={t('form.title')}
      parent="/products"
      barcode={barcode}
      onSave={createProduct}
    />
  );
}
