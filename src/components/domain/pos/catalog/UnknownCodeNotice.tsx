import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isGtin } from '@persiana/domain/catalog/barcode';
import { Notice } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';
import type { ScanResult } from '@/services/pos/catalogIndex';

interface UnknownCodeNoticeProps {
  code: string;
  /** Not null once a product with `code` has reached the device's catalog. */
  match: ScanResult | null;
  onPick(match: ScanResult): void;
  onDismiss(): void;
}

/** Offers to create the product of an unknown barcode, and then to add it to the cart. */
export function UnknownCodeNotice({ code, match, onPick, onDismiss }: UnknownCodeNoticeProps) {
  const { t } = useTranslation('pos');
  const canCreateProduct = usePermission('products.edit') && isGtin(code);

  if (match) {
    return (
      <Notice
        tone="good"
        message={t('newProduct.created', { name: match.variants[0].productName })}
        action={{ label: t('newProduct.add'), onPress: () => onPick(match) }}
      />
    );
  }
  const action = canCreateProduct
    ? { label: t('newProduct.create'), onPress: () => router.push(`/products/new?barcode=${code}`) }
    : { label: t('dismiss'), onPress: onDismiss };
  return <Notice tone="bad" message={t('notFound', { text: code })} action={action} />;
}
