import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isGtin } from '@persiana/domain/catalog/barcode';
import { IconAction, Notice, PillButton, Row, Stack } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';
import type { ScanResult } from '@/services/pos/catalogIndex';

interface UnknownCodeNoticeProps {
  code: string;
  /** Not null once a product with `code` has reached the device's catalog. */
  match: ScanResult | null;
  onPick(match: ScanResult): void;
  onPickCustom(): void;
  onDismiss(): void;
}

/** Offers to sell an unknown code at a typed price, or to create its product and then add it. */
export function UnknownCodeNotice(props: UnknownCodeNoticeProps) {
  const { code, match, onPick, onPickCustom, onDismiss } = props;
  const { t } = useTranslation(['pos', 'common']);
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
  return (
    <Stack gap="sm">
      <Notice tone="bad" message={t('notFound', { text: code })} />
      <Row wrap justify="flex-end">
        <PillButton label={t('customLine.offer')} onPress={onPickCustom} />
        {canCreateProduct && (
          <PillButton
            variant="secondary"
            label={t('newProduct.create')}
            onPress={() => router.push(`/products/new?barcode=${code}`)}
          />
        )}
        <IconAction icon="close" label={t('common:close')} onPress={onDismiss} />
      </Row>
    </Stack>
  );
}
