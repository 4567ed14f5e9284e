/** A product to tap, as a tile or a row, with how many are in the cart. */
import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import { AppText, Row, Stack } from '@/components/ui';
import type { VariantGroup } from '@/services/pos/catalogIndex';
import { getCartQuantity, useCartStore } from '@/stores/useCartStore';
import { palette, radius, space } from '@/theme';
import type { describeVariants } from './describeVariants';

interface ProductCardProps extends ReturnType<typeof describeVariants> {
  variants: VariantGroup;
  isTile: boolean;
  isActive: boolean;
  onPress(): void;
}

export function ProductCard(props: ProductCardProps) {
  const { variants, name, price, detail, hasStock, isTile, isActive, onPress } = props;
  const cartQuantity = useCartStore(({ cart }) =>
    sumBy(variants, ({ variantId }) => getCartQuantity(cart, variantId)),
  );
  const Layout = isTile ? Stack : Row;
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => onPress()}
      style={[styles.card, cartQuantity > 0 && styles.inCart, isActive && styles.active]}
    >
      <Layout gap="sm" justify="space-between" style={isTile && styles.tile}>
        <Stack fill={!isTile} gap="none">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={hasStock ? 'muted' : 'caution'}>
            {detail}
          </AppText>
        </Stack>
        <Row justify="space-between" style={!isTile && styles.reversed}>
          <AppText variant="amount" color="deep">
            {price}
          </AppText>
          {cartQuantity > 0 && (
            <AppText variant="tag" color="onBrand" style={styles.badge}>
              {formatQuantity(cartQuantity)}
            </AppText>
          )}
        </Row>
      </Layout>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.tile,
    borderWidth: 1,
    flexGrow: 1,
    margin: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  inCart: { borderColor: palette.brand },
  active: { backgroundColor: palette.tint, borderColor: palette.brand },
  tile: { flexGrow: 1, minHeight: 90 },
  reversed: { flexDirection: 'row-reverse' },
  badge: {
    backgroundColor: palette.brand,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
});
