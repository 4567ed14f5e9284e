/** The lines of the cart, the latest first so that a scan is always in view. */
import { isEqual } from 'es-toolkit';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ONE_UNIT, type Quantity } from '@persiana/domain/numbers/quantity';
import { AppText, MessageView, Row, Stack, StatusTag } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { CounterLine } from '@/services/pos/priceCounterCart';
import { space } from '@/theme';
import type { SaleProps } from '../counterProps';
import { CartQuantityControl } from './CartQuantityControl';

interface CartLineRowProps {
  line: CounterLine;
  promotionName: string | undefined;
  sellableStock: Quantity;
}

const CartLineRow = memo(function CartLineRow({
  line,
  promotionName,
  sellableStock,
}: CartLineRowProps) {
  const { t } = useTranslation('pos');
  const { id, name, quantity, unit, unitPrice, subtotal, promotionDiscount } = line;
  const stockLabel =
    sellableStock > 0
      ? t('stock.onlyLeft', { quantity: formatQuantityWithUnit(sellableStock, unit) })
      : t('stock.none');
  return (
    <Row style={styles.line}>
      <Stack fill gap="none">
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <Row wrap style={styles.details}>
          <AppText variant="amount" color="deep">
            {formatMoney(subtotal - promotionDiscount)}
          </AppText>
          {quantity !== ONE_UNIT && (
            <AppText variant="caption">{`${formatMoney(unitPrice)} / ${UNIT_SYMBOLS[unit]}`}</AppText>
          )}
          {promotionName ? <StatusTag tone="good" icon="pricetag" label={promotionName} /> : null}
          {quantity > sellableStock && <StatusTag tone="caution" label={stockLabel} />}
        </Row>
      </Stack>
      <CartQuantityControl lineId={id} name={name} quantity={quantity} unit={unit} />
    </Row>
  );
}, isEqual);

export function CartLines({ data, sale }: SaleProps) {
  const { t } = useTranslation('pos');
  const { allowsNegativeStock } = useWorkspace().business;
  const lines = [...sale.priced.lines].reverse();
  if (lines.length === 0) {
    return (
      <MessageView icon="cart-outline" title={t('emptyCart.title')} body={t('emptyCart.body')} />
    );
  }
  return (
    <View role="group" aria-label={t('cart')}>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider horizontalInset />}
          <CartLineRow
            line={line}
            promotionName={data.promotions.find(({ id }) => id === line.promotionId)?.name}
            sellableStock={
              allowsNegativeStock || line.variantId === null
                ? Infinity
                : data.getSellableStock(line.variantId)
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: 10 },
  details: { rowGap: 2 },
});
