/** A supplier's variants, each with a control: one line on a computer, and two on a phone. */
import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  AppText,
  Columns,
  FittedAmount,
  LoadingView,
  MessageView,
  NoResultsView,
  QueryView,
  Row,
  SearchBox,
  SelectBox,
  Stack,
} from '@/components/ui';
import type { SupplierCatalog } from '@/hooks/wholesale/useSupplierCatalog';
import { cardSurface, radius, space } from '@/theme';
import { Thumbnail } from '../../images/Thumbnail';
import { describeAvailability } from '../wholesaleText';

interface SupplierCatalogListProps {
  catalog: SupplierCatalog;
  renderControl(item: SupplierItem): ReactNode;
}

function CatalogRow({ item, control }: { item: SupplierItem; control: ReactNode }) {
  const { t } = useTranslation('wholesale');
  const details = compact([item.sku, item.isLinked && t('link.linked')]).join(' · ');
  return (
    <View style={styles.card}>
      <Columns gap="sm">
        <Row gap="md" style={styles.half}>
          <Thumbnail imageId={item.imageId} />
          <Stack fill gap="none">
            <AppText variant="strong" numberOfLines={3}>
              {item.name}
            </AppText>
            {details ? <AppText variant="caption">{details}</AppText> : null}
          </Stack>
        </Row>
        <Row gap="xs" style={styles.half}>
          <Stack fill gap="none">
            <FittedAmount variant="amount" value={formatMoney(item.unitPrice)} />
            <AppText variant="caption" color={item.available > 0 ? 'muted' : 'caution'}>
              {describeAvailability(item)}
            </AppText>
          </Stack>
          {control}
        </Row>
      </Columns>
    </View>
  );
}

export function SupplierCatalogList({ catalog, renderControl }: SupplierCatalogListProps) {
  const { t } = useTranslation('wholesale');
  const { query, searchText, setSearchText, categories, categoryId, setCategoryId } = catalog;
  return (
    <>
      <Columns gap="sm">
        <SearchBox label={t('searchProducts')} value={searchText} onChangeText={setSearchText} />
        {categories.length > 0 && (
          <SelectBox<string | null>
            hidesLabel
            label={t('catalog.category')}
            options={[
              { value: null, label: t('catalog.anyCategory') },
              ...categories.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={categoryId}
            onChange={setCategoryId}
          />
        )}
      </Columns>
      <Stack fill>
        <QueryView query={query}>
          {(items) => (
            <FlashList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <CatalogRow item={item} control={renderControl(item)} />}
              onEndReached={query.loadMore}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={
                searchText ? (
                  <NoResultsView />
                ) : (
                  <MessageView
                    icon="pricetags-outline"
                    title={t('catalog.empty.title')}
                    body={t('catalog.empty.body')}
                  />
                )
              }
              ListFooterComponent={query.hasMore && !query.error ? <LoadingView /> : null}
            />
          )}
        </QueryView>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  card: {
    ...cardSurface,
    borderRadius: radius.tile,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
