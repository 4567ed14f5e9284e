import { xor } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import { SupplierCatalogList } from '@/components/domain/wholesale/catalog/SupplierCatalogList';
import { LinkSheet } from '@/components/domain/wholesale/links/LinkSheet';
import { IconAction, Page, PillButton } from '@/components/ui';
import { useSupplierCatalog } from '@/hooks/wholesale/useSupplierCatalog';

export default function LinkProductsScreen() {
  const { t } = useTranslation('wholesale');
  const { affiliationId } = useLocalSearchParams<{ affiliationId: string }>();
  const catalog = useSupplierCatalog(affiliationId);
  const [productIds, setProductIds] = useState<string[]>([]);
  const [isLinking, setIsLinking] = useState(false);
  const hasSelection = productIds.length > 0;
  const linkLabel = hasSelection
    ? t('link.addSelected', { count: productIds.length })
    : t('link.addListed', { count: catalog.productCount });

  function renderToggle({ productId, name }: SupplierItem) {
    const isSelected = productIds.includes(productId);
    return (
      <IconAction
        variant={isSelected ? 'filled' : 'outlined'}
        icon={isSelected ? 'checkmark' : 'add'}
        label={t(isSelected ? 'link.deselect' : 'link.select', { name })}
        onPress={() => setProductIds(xor(productIds, [productId]))}
      />
    );
  }

  return (
    <Page
      title={t('catalog.link')}
      subtitle={catalog.supplier?.name}
      parent={`/wholesale/suppliers/${affiliationId}`}
      permission="wholesale.manage"
      scrolls={false}
      actions={[
        hasSelection && {
          label: t('link.selectNone'),
          icon: 'close',
          onPress: () => setProductIds([]),
        },
      ]}
      footer={
        <PillButton
          label={linkLabel}
          disabled={!hasSelection && catalog.productCount === 0}
          onPress={() => setIsLinking(true)}
        />
      }
    >
      <SupplierCatalogList catalog={catalog} renderControl={renderToggle} />
      {isLinking && catalog.supplier && (
        <LinkSheet
          title={linkLabel}
          supplier={catalog.supplier}
          selection={hasSelection ? { productIds } : { ...catalog.filter, productIds: null }}
          onClose={() => setIsLinking(false)}
        />
      )}
    </Page>
  );
}
