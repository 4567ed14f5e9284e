/** The icon of an order's channel. It is filled, and has a dot, while the order is unread. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderChannel } from '@persiana/domain/orders/order';
import { Icon, type IconName } from '@/components/ui';
import { palette, radius, space } from '@/theme';

const BADGE_SIZE = 38;

const CHANNEL_ICONS: Record<OrderChannel, IconName> = {
  web: 'storefront-outline',
  messaging: 'chatbubble-ellipses-outline',
  b2b: 'business-outline',
};

interface ChannelBadgeProps {
  channel: OrderChannel;
  isUnread?: boolean;
}

export function ChannelBadge({ channel, isUnread }: ChannelBadgeProps) {
  const { t } = useTranslation('orders');
  return (
    <View style={[styles.badge, isUnread && styles.unreadBadge]}>
      <Icon name={CHANNEL_ICONS[channel]} color={isUnread ? 'onBrand' : 'brand'} />
      {isUnread && <View accessible role="img" aria-label={t('unread')} style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: palette.tint,
    borderRadius: radius.pill,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
  unreadBadge: { backgroundColor: palette.brand },
  dot: {
    backgroundColor: palette.bad,
    borderColor: palette.card,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: space.lg,
    position: 'absolute',
    right: -space.xs,
    top: -space.xs,
    width: space.lg,
  },
});
