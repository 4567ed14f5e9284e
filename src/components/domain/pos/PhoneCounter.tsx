import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Page, Panel, PillButton, Row, RowPanel, Section, Stack } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { useCartStore } from '@/stores/useCartStore';
import { space } from '@/theme';
import { CartLines } from './cart/CartLines';
import { CartNotices } from './cart/CartNotices';
import { CartOptions, CustomerRow } from './cart/CartOptions';
import { CartAdjustments, CartTotal } from './cart/CartTotals';
import { ChargeButton } from './cart/ChargeButton';
import { CatalogBrowser } from './catalog/CatalogBrowser';
import { ProductFinder } from './catalog/ProductFinder';
import type { CartProps, CounterLayoutProps, CounterSheetName } from './counterProps';
import { NewSaleButton, SaleReceipt } from './SaleReceipt';

function CartCards({ onBrowse, ...cartProps }: CartProps & { onBrowse(): void }) {
  const { t } = useTranslation('pos');
  return (
    <>
      <RowPanel>
        <CustomerRow {...cartProps} />
      </RowPanel>
      <Section title={t('products')}>
        <RowPanel>
          <CartLines {...cartProps} />
          <Stack style={styles.cardAction}>
            <PillButton variant="secondary" icon="add" label={t('browse')} onPress={onBrowse} />
          </Stack>
        </RowPanel>
      </Section>
      <Section title={t('saleDetails')}>
        <Panel gap="sm">
          <CartOptions {...cartProps} />
          <CartAdjustments {...cartProps} />
        </Panel>
      </Section>
    </>
  );
}

export function PhoneCounter(props: CounterLayoutProps) {
  const { header, sale, onOpenSheet, onPick, ...catalogProps } = props;
  const { t } = useTranslation('pos');
  const receipt = useCartStore((state) => state.receipt);
  // The catalog stays open while products are tapped in it; a search or a scan shows the cart.
  const [isBrowsing, setIsBrowsing] = useState(false);
  const cartScroller = useRef<ScrollView>(null);
  const hasLines = sale.priced.lines.length > 0;
  useBackButton(() => setIsBrowsing(false), isBrowsing && hasLines);

  function openSheet(name: CounterSheetName): void {
    Keyboard.dismiss();
    setIsBrowsing(false);
    onOpenSheet(name);
  }

  function addProduct(result: ScanResult, keepsCatalogOpen: boolean): void {
    setIsBrowsing(keepsCatalogOpen);
    onPick(result);
    cartScroller.current?.scrollTo({ y: 0, animated: false });
  }

  const cartProps = { data: catalogProps.data, sale, onOpenSheet: openSheet };
  const totalBar = (
    <>
      <CartNotices {...cartProps} />
      <CartTotal {...cartProps} />
      <Row>
        {isBrowsing && hasLines && (
          <PillButton
            fill
            variant="secondary"
            label={t('viewCart')}
            onPress={() => setIsBrowsing(false)}
          />
        )}
        <ChargeButton {...cartProps} fill />
      </Row>
    </>
  );

  return (
    <Page {...header} scrolls={false} hasSideFooter footer={receipt ? <NewSaleButton /> : totalBar}>
      <ProductFinder {...catalogProps} onPick={(result) => addProduct(result, false)}>
        {!receipt && (isBrowsing || !hasLines) ? (
          <CatalogBrowser {...catalogProps} onPick={(result) => addProduct(result, true)} />
        ) : (
          <ScrollView
            key={receipt?.id}
            ref={cartScroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {receipt ? (
              <SaleReceipt receipt={receipt} />
            ) : (
              <CartCards {...cartProps} onBrowse={() => setIsBrowsing(true)} />
            )}
          </ScrollView>
        )}
      </ProductFinder>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingBottom: space.xl },
  cardAction: { padding: space.md },
});
