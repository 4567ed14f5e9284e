import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { useUnreadOrderCount } from '@/hooks/orders/useUnreadOrderCount';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useIsWide } from '@/hooks/useIsWide';
import { usePermission } from '@/hooks/useWorkspace';
import { metrics, palette, textStyles } from '@/theme';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { route: 'index', key: 'home', icon: 'home' },
  { route: 'sell', key: 'sell', icon: 'cart' },
  { route: 'orders', key: 'orders', icon: 'file-tray' },
  { route: 'products', key: 'products', icon: 'pricetags' },
  { route: 'more', key: 'more', icon: 'grid' },
] as const;

export default function TabNavigator() {
  const { t } = useTranslation('navigation');
  const isWide = useIsWide();
  const isPhoneLandscape = useIsPhoneLandscape();
  const tabBarHeight = isPhoneLandscape ? metrics.touchTarget : TAB_BAR_HEIGHT;
  const insets = useSafeAreaInsets();
  const unreadOrderCount = useUnreadOrderCount();
  const canManageOrders = usePermission('orders.manage');
  return (
    <Tabs
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: isPhoneLandscape ? 'beside-icon' : 'below-icon',
        // Five enlarged labels would be cut off in a bar of fixed height.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.tag,
        tabBarStyle: { borderTopColor: palette.line, height: tabBarHeight + insets.bottom },
      }}
    >
      {TABS.map(({ route, key, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`items.${key}`),
            href: key === 'orders' && !canManageOrders ? null : undefined,
            tabBarBadge: key === 'orders' && unreadOrderCount > 0 ? unreadOrderCount : undefined,
            tabBarBadgeStyle: { ...textStyles.tag, backgroundColor: palette.bad },
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'brand' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
