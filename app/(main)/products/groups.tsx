import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productsApi, type ProductGroup } from '@persiana/contracts/products';
import { RenameGroupSheet } from '@/components/domain/products/RenameGroupSheet';
import { ListRow, MessageView, Page, QueryView, RowPanel, TabStrip } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

const KINDS = ['category', 'brand'] as const;

export default function ProductGroupsScreen() {
  const { t } = useTranslation('products');
  const query = useApiQuery(productsApi.listProductGroups, {});
  const [kind, setKind] = useState<(typeof KINDS)[number]>('category');
  const [selectedGroup, setSelectedGroup] = useState<ProductGroup | null>(null);

  function renderGroups(groups: ProductGroup[]) {
    if (groups.length === 0) {
      return (
        <MessageView
          icon="pricetags-outline"
          title={t('groupNames.emptyTitle')}
          body={t('groupNames.emptyBody')}
        />
      );
    }
    return (
      <RowPanel>
        {groups.map((group) => (
          <ListRow key={group.id} title={group.name} onPress={() => setSelectedGroup(group)} />
        ))}
      </RowPanel>
    );
  }

  return (
    <Page
      isNarrow
      title={t('groupNames.title')}
      subtitle={t('groupNames.hint')}
      parent="/products"
      permission="products.edit"
    >
      <TabStrip
        label={t('groupNames.title')}
        options={KINDS.map((value) => ({ value, label: t(`groupNames.lists.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <QueryView query={query}>
        {({ categories, brands }) => renderGroups(kind === 'category' ? categories : brands)}
      </QueryView>
      {selectedGroup && (
        <RenameGroupSheet
          kind={kind}
          group={selectedGroup}
          onClose={() => setSelectedGroup(null)}
        />
      )}
    </Page>
  );
}
