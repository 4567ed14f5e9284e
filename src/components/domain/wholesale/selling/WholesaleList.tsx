/** The business's own wholesale catalog, at the prices of one of its lists. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  Columns,
  DataList,
  MessageView,
  NoResultsView,
  PillButton,
  SearchBox,
  SelectBox,
} from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { Thumbnail } from '../../images/Thumbnail';

export function WholesaleList() {
  const { t } = useTranslation('wholesale');
  const priceLists = usePriceLists();
  const [chosenListId, setChosenListId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const defaultList = priceLists.find(({ kind }) => kind === 'wholesale') ?? priceLists[0];
  const priceListId = chosenListId ?? defaultList?.id;
  const query = usePagedQuery(wholesaleApi.previewWholesaleList, { priceListId, search });
  return (
    <>
      <Columns gap="sm">
        <SearchBox label={t('searchProducts')} value={searchText} onChangeText={setSearchText} />
        <SelectBox
          hidesLabel
          label={t('priceList')}
          options={priceLists.map(({ id, name }) => ({
            value: id,
            label: t('list.pricesOf', { name }),
          }))}
          value={priceListId}
          onChange={setChosenListId}
        />
      </Columns>
      <DataList
        query={query}
        onPressItem={({ productId }) => router.push(`/products/${productId}`)}
        empty={
          search ? (
            <NoResultsView />
          ) : (
            <MessageView
              icon="pricetags-outline"
              title={t('list.empty.title')}
              body={t('list.empty.body')}
            >
              <PillButton label={t('list.choose')} onPress={() => router.push('/products')} />
            </MessageView>
          )
        }
        columns={[
          { title: t('product'), flex: 3, render: (item) => item.name },
          { title: t('list.sku'), render: (item) => item.sku },
          { title: t('price'), isNumeric: true, render: (item) => formatMoney(item.unitPrice) },
        ]}
        describeItem={(item) => ({
          leading: <Thumbnail imageId={item.imageId} />,
          title: item.name,
          subtitle: item.sku,
          value: formatMoney(item.unitPrice),
        })}
      />
    </>
  );
}
