import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { ProductView } from '@/components/domain/products/detail/ProductView';
import {
  ProductFilterBar,
  type ListFilter,
} from '@/components/domain/products/list/ProductFilterBar';
import { ProductList } from '@/components/domain/products/list/ProductList';
import { VisibilitySheet } from '@/components/domain/products/list/VisibilitySheet';
import { Page, SplitView } from '@/components/ui';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useApiQuery';
import { useProductExport } from '@/hooks/productImport/useProductExport';
import { useIsWide } from '@/hooks/useIsWide';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';

export default function ProductsScreen() {
  const { t } = useTranslation(['products', 'prices']);
  const { branch } = useWorkspace();
  const isWide = useIsWide();
  const canEdit = usePermission('products.edit');
  const canReprice = usePermission('prices.edit');
  const canExport = usePermission('costs.view');
  const exportAction = useProductExport();
  const [listFilter, setListFilter] = useState<ListFilter>({ view: 'all', search: '' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isVisibilityOpen, setIsVisibilityOpen] = useState(false);
  const [search] = useDebounce(listFilter.search.trim(), SEARCH_DEBOUNCE_MS);
  const filter = {
    ...listFilter,
    branchId: branch.id,
    search,
  };
  return (
    <Page
      title={t('title')}
      subtitle={branch.name}
      scrolls={false}
      actions={[
        canEdit && { label: t('add'), icon: 'add', onPress: () => router.push('/products/new') },
        canEdit && {
          label: t('import'),
          icon: 'document-attach-outline',
          onPress: () => router.push('/products/import'),
        },
        canReprice && {
          label: t('prices:reprice.title'),
          icon: 'trending-up-outline',
          onPress: () => router.push('/prices/reprice'),
        },
        {
          label: t('labels.open'),
          icon: 'print-outline',
          onPress: () => router.push('/products/labels'),
        },
        canEdit && {
          label: t('visibility.title'),
          icon: 'eye-outline',
          onPress: () => setIsVisibilityOpen(true),
        },
        canEdit && {
          label: t('groupNames.title'),
          icon: 'pricetags-outline',
          onPress: () => router.push('/products/groups'),
        },
        canExport && exportAction,
      ]}
    >
      <SplitView
        detail={selectedId && <ProductView key={selectedId} productId={selectedId} />}
        detailTitle={t('detail.title')}
        onCloseDetail={() => setSelectedId(null)}
      >
        <ProductFilterBar filter={listFilter} onChange={setListFilter} />
        <ProductList
          filter={filter}
          selectedId={isWide ? selectedId : null}
          onSelect={isWide ? setSelectedId : (id) => router.push(`/products/${id}`)}
        />
      </SplitView>
      {isVisibilityOpen && (
        <VisibilitySheet filter={filter} onClose={() => setIsVisibilityOpen(false)} />
      )}
    </Page>
  );
}
