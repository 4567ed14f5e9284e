import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isGtin } from '@persiana/domain/catalog/barcode';
import { Notice } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

/** Offers to create the product of an unknown barcode. The cart is kept meanwhile. */
export function UnknownCodeNotice({ code, onDismiss }: { code: string; onDismiss(): void }) {
  const { t } = useTranslation('pos');
  const canCreateProduct = usePermission('products.edit') && isGtin(code);

  function openProductForm(): void {
    onDismiss();
    router.push(`/products/new?barcode=${code}`);
  }

  const action = canCreateProduct
    ? { label: t('createProduct'), onPress: openProductForm }
    : { label: t('dismiss'), onPress: onDismiss };
  return <Notice tone="bad" message={t('notFound', { text: code })} action={action} />;
}
