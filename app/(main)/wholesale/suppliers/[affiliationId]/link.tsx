import { uniq, xor } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LINE_COUNT } from '@persiana/contracts/stock';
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
  const listedIds = uniq(catalog.query.data?.map((item) => item.productId) ?? []);
  const selectableIds = listedIds.slice(0, MAX_LINE_COUNT);
  const isPartial = catalog.query.hasMore || selectableIds.length < listedIds.length;
  const selectLabel = isPartial
    ? t('link.selectFirst', { total: selectableIds.length })
    : t('link.selectAll');
  const hasSelection = productIds.length > 0;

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
        {
          label: hasSelection ? t('link.selectNone') : selectLabel,
          icon: hasSelection ? 'close' : 'checkmark-done',
          onPress: () => setProductIds(hasSelection ? [] : selectableIds),
        },
      ]}
      footer={
        <PillButton
          label={t('link.next', { count: productIds.length })}
          disabled={!hasSelection}
          onPress={() => setIsLinking(true)}
        />
      }
    >
      <SupplierCatalogList catalog={catalog} renderControl={renderToggle} />
      {isLinking && catalog.supplier && (
        <LinkSheet
          supplier={catalog.supplier}
          productIds={productIds}
          onClose={() => setIsLinking(false)}
        />
      )}
    </Page>
  );
}
