import { router } from 'expo-router';
import { hasPermission, type Permission, type Role } from '@persiana/domain/access/permissions';
import type { IconName } from '@/components/ui';
import type { navigation } from '@/i18n/es';

export interface MenuItem {
  key: keyof typeof navigation.items;
  path: string;
  icon: IconName;
  permission?: Permission;
  /** On a phone it is a tab, so the "Más" screen leaves it out. */
  isTab?: boolean;
}

interface MenuGroup {
  key: keyof typeof navigation.groups;
  items: MenuItem[];
}

// prettier-ignore
const MENU: MenuGroup[] = [
  {
    key: 'counter',
    items: [
      { key: 'home', path: '/', icon: 'home-outline', isTab: true },
      { key: 'sell', path: '/sell', icon: 'cart-outline', permission: 'sales.create', isTab: true },
      { key: 'orders', path: '/orders', icon: 'file-tray-outline', permission: 'orders.manage', isTab: true },
      { key: 'register', path: '/register', icon: 'cash-outline', permission: 'registers.operate' },
    ],
  },
  {
    key: 'goods',
    items: [
      { key: 'products', path: '/products', icon: 'pricetags-outline', permission: 'products.view', isTab: true },
    ],
  },
];

export function listMenuGroups(role: Role): MenuGroup[] {
  return MENU.map((group) => ({
    ...group,
    items: group.items.filter(({ permission }) => !permission || hasPermission(role, permission)),
  })).filter((group) => group.items.length > 0);
}

/** Opens a module in place of the screens that are open, so that they do not pile up. */
export function openMenuItem({ path, isTab }: MenuItem): void {
  if (!router.canDismiss()) return router.navigate(path);
  if (isTab) return router.dismissTo(path);
  router.dismissAll();
  router.navigate(path);
}
