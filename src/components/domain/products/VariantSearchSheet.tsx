/** Finds a variant on the server by name or barcode. It stays open after a pick unless the caller closes it. */
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { productsApi, type VariantMatch } from '@persiana/contracts/products';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { describeAttributes } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { normalizeText } from '@persiana/domain/text/search';
import { DataList, NoResultsView, Row, SearchBox, Sheet, Stack } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { useAction } from '@/hooks/useAction';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { callApi } from '@/services/api/callApi';
import { Thumbnail } from '../images/Thumbnail';
import { ScanButton } from '../scanner/ScanButton';
import { joinDetails } from '../stock/stockText';

interface VariantSearchSheetProps {
  onPick(variant: VariantMatch): void;
  onClose(): void;
  title?: string;
  /** The branch whose stock is shown. Defaults to the current one. */
  branchId?: string;
  /** The list whose prices are shown. Defaults to retail. */
  priceListId?: string | null;
}

function VariantSearch(props: Omit<VariantSearchSheetProps, 'title' | 'onClose'>) {
  const { t } = useTranslation('products');
  const { branch } = useWorkspace();
  const { onPick, branchId = branch.id, priceListId = null } = props;
  const priceLists = usePriceLists();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(productsApi.searchVariants, {
    branchId,
    search,
  });

  // A scanner submits before the debounced list has caught up, so this asks the server itself.
  const pickOnlyMatch = useAction(async (search: string) => {
    const { items } = await callApi(productsApi.searchVariants, { branchId, search });
    const skuMatches = items.filter(
      ({ sku }) => sku && normalizeText(sku) === normalizeText(search),
    );
    const matches = skuMatches.length > 0 ? skuMatches : items;
    const onlyMatch = matches.length === 1 ? matches[0] : undefined;
    setSearchText(onlyMatch ? '' : search);
    if (onlyMatch) onPick(onlyMatch);
  });

  const formatPrice = (variant: VariantMatch) =>
    formatMoney(resolveListPrice(variant, priceListId, priceLists));
  const formatStock = ({ available, unit }: VariantMatch) =>
    formatQuantityWithUnit(available, unit);
  return (
    <>
      <Row>
        <Stack fill>
          <SearchBox
            placeholder={t('shortSearch')}
            autoFocus
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
            submitBehavior="submit"
            onSubmitEditing={() => pickOnlyMatch.run(searchText)}
          />
        </Stack>
        <ScanButton onScan={pickOnlyMatch.run} />
      </Row>
      <DataList
        query={query}
        onPressItem={onPick}
        empty={<NoResultsView hint={t('noMatch')} />}
        columns={[
          { title: t('columns.name'), flex: 2, render: (variant) => variant.name },
          { title: t('columns.sku'), render: (variant) => variant.sku },
          { title: t('columns.stock'), isNumeric: true, render: formatStock },
          { title: t('columns.price'), isNumeric: true, render: formatPrice },
        ]}
        describeItem={(variant) => ({
          leading: <Thumbnail imageId={variant.imageId} />,
          title: variant.name,
          // A long title is cut before its options.
          subtitle: compact([
            describeAttributes(variant.attrs),
            joinDetails([variant.sku, t('stock', { quantity: formatStock(variant) })]),
          ]).join('\n'),
          value: formatPrice(variant),
        })}
      />
    </>
  );
}

export function VariantSearchSheet({ title, onClose, ...search }: VariantSearchSheetProps) {
  const { t } = useTranslation('products');
  return (
    <Sheet title={title ?? t('pick')} onClose={onClose} scrolls={false}>
      <VariantSearch {...search} />
    </Sheet>
  );
}
