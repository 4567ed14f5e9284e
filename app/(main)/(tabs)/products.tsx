import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productsApi } from '@persiana/contracts/products';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { NoProductsView } from '@/components/domain/products/NoProductsView';
import { DataList, MessageView, Page, SearchBox } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';

export default function ProductsScreen() {
  const { t } = useTranslation(['products', 'common']);
  const { branch } = useWorkspace();
  const canEdit = usePermission('products.edit');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(productsApi.listProducts, { branchId: branch.id, search });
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
      ]}
    >
      <SearchBox label={t('search')} value={searchText} onChangeText={setSearchText} />
      <DataList
        query={query}
        empty={
          search ? (
            <MessageView
              icon="search"
              title={t('common:noResults.title')}
              body={t('common:noResults.body')}
            />
          ) : (
            <NoProductsView />
          )
        }
        columns={[
          { title: t('columns.name'), flex: 3, render: (product) => product.name },
          { title: t('columns.sku'), render: (product) => product.sku ?? '' },
          {
            title: t('columns.stock'),
            isNumeric: true,
            render: (product) => formatQuantityWithUnit(product.available, product.unit),
          },
          {
            title: t('columns.price'),
            isNumeric: true,
            render: (product) => formatMoney(product.lowestPrice),
          },
        ]}
        describeItem={(product) => ({
          title: product.name,
          subtitle: t('stock', {
            quantity: formatQuantityWithUnit(product.available, product.unit),
          }),
          value: formatMoney(product.lowestPrice),
        })}
      />
    </Page>
  );
}
