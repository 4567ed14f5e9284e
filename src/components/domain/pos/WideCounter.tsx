import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Page, Panel, Row, Stack } from '@/components/ui';
import { useCartStore } from '@/stores/useCartStore';
import { space } from '@/theme';
import { CartLines } from './cart/CartLines';
import { CartNotices } from './cart/CartNotices';
import { CartOptions, CustomerRow } from './cart/CartOptions';
import { CartAdjustments, CartTotal } from './cart/CartTotals';
import { ChargeButton } from './cart/ChargeButton';
import { CatalogBrowser } from './catalog/CatalogBrowser';
import { ProductFinder } from './catalog/ProductFinder';
import { ShortcutLegend } from './catalog/ShortcutLegend';
import type { CounterLayoutProps } from './counterProps';
import { NewSaleButton, SaleReceipt } from './SaleReceipt';

const CART_WIDTH = 440;

export function WideCounter({ header, sale, onOpenSheet, ...catalogProps }: CounterLayoutProps) {
  const receipt = useCartStore((state) => state.receipt);
  const cartProps = { data: catalogProps.data, sale, onOpenSheet };

  return (
    <Page {...header} scrolls={false}>
      <Row fill gap="lg" align="stretch" style={styles.columns}>
        <Stack fill>
          <ProductFinder {...catalogProps}>
            <CatalogBrowser {...catalogProps} />
          </ProductFinder>
          <ShortcutLegend />
        </Stack>
        {receipt ? (
          <Stack style={styles.receipt}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <SaleReceipt receipt={receipt} />
            </ScrollView>
            <NewSaleButton />
          </Stack>
        ) : (
          <Panel gap="none" style={styles.cart}>
            <CustomerRow {...cartProps} />
            <Divider />
            <ScrollView keyboardShouldPersistTaps="handled">
              <CartLines {...cartProps} />
            </ScrollView>
            <Divider />
            <Stack gap="sm" style={styles.summary}>
              <CartNotices {...cartProps} />
              <CartOptions {...cartProps} />
              <CartAdjustments {...cartProps} />
              <CartTotal {...cartProps} />
              <ChargeButton {...cartProps} />
            </Stack>
          </Panel>
        )}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { paddingBottom: space.lg },
  receipt: { maxWidth: '54%', width: CART_WIDTH },
  cart: { maxWidth: '54%', overflow: 'hidden', padding: 0, width: CART_WIDTH },
  summary: { padding: space.lg },
});
