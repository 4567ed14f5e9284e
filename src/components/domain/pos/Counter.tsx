import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { formatMoney } from '@persiana/domain/numbers/money';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { tokenizeText } from '@persiana/domain/text/search';
import {
  DetailRow,
  ListRow,
  LoadingView,
  Page,
  PillButton,
  QuantityControl,
  Row,
  RowPanel,
  SearchBox,
  Section,
  Stack,
} from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { addToCart, setCartQuantity, useCartStore } from '@/stores/useCartStore';
import { useCatalogStore } from '@/stores/useCatalogStore';
import { showToast } from '@/stores/useFeedbackStore';
import { NoProductsView } from '../products/NoProductsView';
import { CashPaymentSheet } from './CashPaymentSheet';

export function Counter({ registerId }: { registerId: string }) {
  const { t } = useTranslation('pos');
  const isWide = useIsWide();
  const entries = useCatalogStore((state) => state.entries);
  const quantities = useCartStore((state) => state.quantities);
  const [search, setSearch] = useState('');
  const [isPaying, setIsPaying] = useState(false);
  if (!entries) return <LoadingView />;

  const words = tokenizeText(search);
  const matches = entries.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  const cart = priceCart({
    soldAt: new Date(),
    lines: entries.flatMap((entry) => {
      const quantity = quantities[entry.variantId];
      return quantity ? [{ ...entry, quantity, unitPrice: entry.price }] : [];
    }),
  });

  function addVariant(variantId: string): void {
    addToCart(variantId);
    setSearch('');
  }

  function submitSearch(): void {
    const key = getBarcodeKey(search);
    const entry = entries?.find(({ barcode }) => barcode && getBarcodeKey(barcode) === key);
    if (entry) addVariant(entry.variantId);
    else if (matches.length === 0) showToast(t('notFound', { text: search }));
  }

  const showsCart = isWide || (search === '' && cart.lines.length > 0);
  return (
    <Page
      title={t('title')}
      scrolls={false}
      footer={
        <>
          <DetailRow label={t('total')} variant="figure" value={formatMoney(cart.total)} />
          <PillButton
            label={t('charge')}
            disabled={cart.lines.length === 0}
            onPress={() => setIsPaying(true)}
          />
        </>
      }
    >
      <SearchBox
        label={t('search')}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={submitSearch}
        blurOnSubmit={false}
      />
      <Row fill gap="xl" align="stretch">
        {(isWide || !showsCart) && (
          <Stack fill>
            <FlashList
              data={matches}
              keyboardShouldPersistTaps="handled"
              ListEmptyComponent={entries.length === 0 ? <NoProductsView /> : null}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  value={formatMoney(item.price)}
                  onPress={() => addVariant(item.variantId)}
                />
              )}
            />
          </Stack>
        )}
        {showsCart && (
          <Stack fill>
            <ScrollView keyboardShouldPersistTaps="handled">
              <Section title={t('cart')}>
                <RowPanel>
                  {cart.lines.length === 0 && <ListRow title={t('emptyCart')} />}
                  {cart.lines.map(({ variantId, name, quantity, total }) => (
                    <ListRow
                      key={variantId}
                      title={name}
                      subtitle={formatMoney(total)}
                      trailing={
                        <QuantityControl
                          name={name}
                          value={quantity}
                          onChange={(next) => setCartQuantity(variantId, next)}
                        />
                      }
                    />
                  ))}
                </RowPanel>
              </Section>
            </ScrollView>
          </Stack>
        )}
      </Row>
      {isPaying && (
        <CashPaymentSheet
          registerId={registerId}
          lines={cart.lines}
          total={cart.total}
          onClose={() => setIsPaying(false)}
        />
      )}
    </Page>
  );
}
