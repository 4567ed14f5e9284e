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

const MENU: MenuGroup[] = [
  {
    key: 'counter',
    items: [
      { key: 'home', path: '/', icon: 'home-outline', isTab: true },
      { key: 'sell', path: '/sell', icon: 'cart-outline', permission: 'sales.create', isTab: true },
      {
        key: 'orders',
        path: '/orders',
        icon: 'file-tray-outline',
        permission: 'orders.manage',
        isTab: true,
      },
      { key: 'register', path: '/register', icon: 'cash-outline', permission: 'registers.operate' },
      { key: 'sales', path: '/sales', icon: 'receipt-outline', permission: 'sales.view' },
      {
        key: 'documents',
        path: '/documents',
        icon: 'document-text-outline',
        permission: 'documents.view',
      },
      { key: 'offline', path: '/offline', icon: 'sync-outline', permission: 'sales.create' },
    ],
  },
  {
    key: 'goods',
    items: [
      {
        key: 'products',
        path: '/products',
        icon: 'pricetags-outline',
        permission: 'products.view',
        isTab: true,
      },
      { key: 'stock', path: '/stock', icon: 'cube-outline', permission: 'stock.view' },
      {
        key: 'transfers',
        path: '/transfers',
        icon: 'swap-horizontal-outline',
        permission: 'stock.manage',
      },
      {
        key: 'purchasing',
        path: '/purchasing',
        icon: 'bag-add-outline',
        permission: 'stock.manage',
      },
      { key: 'prices', path: '/prices', icon: 'trending-up-outline', permission: 'prices.edit' },
      {
        key: 'promotions',
        path: '/promotions',
        icon: 'ticket-outline',
        permission: 'promotions.manage',
      },
    ],
  },
  {
    key: 'customers',
    items: [
      {
        key: 'customers',
        path: '/customers',
        icon: 'people-outline',
        permission: 'customers.view',
      },
      { key: 'crm', path: '/crm', icon: 'funnel-outline', permission: 'crm.manage' },
      {
        key: 'campaigns',
        path: '/campaigns',
        icon: 'megaphone-outline',
        permission: 'campaigns.manage',
      },
      { key: 'store', path: '/store', icon: 'storefront-outline', permission: 'store.manage' },
      {
        key: 'wholesale',
        path: '/wholesale',
        icon: 'git-network-outline',
        permission: 'wholesale.manage',
      },
    ],
  },
  {
    key: 'management',
    items: [
      { key: 'reports', path: '/reports', icon: 'bar-chart-outline', permission: 'reports.view' },
      {
        key: 'commissions',
        path: '/commissions',
        icon: 'ribbon-outline',
        permission: 'commissions.viewOwn',
      },
      { key: 'finance', path: '/finance', icon: 'wallet-outline', permission: 'finance.manage' },
      { key: 'team', path: '/team', icon: 'id-card-outline', permission: 'team.manage' },
      { key: 'audit', path: '/audit', icon: 'shield-checkmark-outline', permission: 'audit.view' },
      { key: 'settings', path: '/settings', icon: 'settings-outline' },
    ],
  },
];

export function listMenuGroups(role: Role): MenuGroup[] {
  return MENU.map((group) => ({
    ...group,
    items: group.items.filter(({ permission }) => !permission || hasPermission(role, permission)),
  })).filter((group) => group.items.length > 0);
}

/** The path of the menu entry that `pathname` belongs to. Quotes are listed among the documents. */
export function getModulePath(pathname: string): string {
  const [, firstSegment] = pathname.split('/');
  return firstSegment === 'quotes' ? '/documents' : `/${firstSegment}`;
}

/** Opens a module in place of the screens that are open, so that they do not pile up. */
export function openMenuItem({ path, isTab }: MenuItem, isOnTab: boolean): void {
  if (isOnTab) return router.navigate(path);
  if (isTab) return router.dismissTo(path);
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
