/** A product to tap, as a tile or a row, with how many are in the cart. */
import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { AppText, Row, Stack } from '@/components/ui';
import type { VariantGroup } from '@/services/pos/catalogIndex';
import { getCartQuantity, useCartStore } from '@/stores/useCartStore';
import { cardSurface, palette, radius, space } from '@/theme';
import { Thumbnail } from '../../images/Thumbnail';
import type { describeVariants } from './describeVariants';

const TILE_PHOTO_SIZE = 54;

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
  const priceText = (
    <AppText variant="amount" color="deep">
      {price}
    </AppText>
  );
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => onPress()}
      style={[styles.card, cartQuantity > 0 && styles.inCart, isActive && styles.active]}
    >
      <Row gap="md">
        <View>
          <Thumbnail imageId={variants[0].imageId} size={isTile ? TILE_PHOTO_SIZE : undefined} />
          {cartQuantity > 0 && (
            <AppText variant="tag" color="onBrand" numberOfLines={1} style={styles.badge}>
              {formatQuantityValue(cartQuantity)}
            </AppText>
          )}
        </View>
        <Stack fill gap="none">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {isTile && priceText}
          <Row justify="space-between">
            <AppText shrinks variant="caption" color={hasStock ? 'muted' : 'caution'}>
              {detail}
            </AppText>
            {!isTile && priceText}
          </Row>
        </Stack>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    borderRadius: radius.tile,
    flexGrow: 1,
    justifyContent: 'center',
    margin: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  inCart: { borderColor: palette.brand },
  active: { backgroundColor: palette.tint, borderColor: palette.brand },
  badge: {
    backgroundColor: palette.brand,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
    position: 'absolute',
    right: -6,
    top: -6,
  },
});
