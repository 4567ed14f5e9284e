import type { Permission } from '@persiana/domain/access/permissions';

export const EVENT_STREAM_PATH = '/events';
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** What can change, and the permission needed to be told. Null means every member. */
export const TOPIC_PERMISSIONS = {
  business: null,
  team: null,
  catalog: 'products.view',
  promotions: 'sales.create',
  stock: 'stock.view',
  sales: 'sales.view',
  registers: 'registers.operate',
  documents: 'documents.view',
  customers: 'customers.view',
  orders: 'orders.manage',
  stockAlerts: 'stock.view',
  stockCounts: 'stock.view',
  transfers: 'stock.manage',
  purchasing: 'stock.manage',
  counterSettings: 'sales.create',
  offlineSales: 'sales.view',
  crm: 'crm.manage',
  campaigns: 'campaigns.manage',
  store: 'store.manage',
  finance: 'finance.manage',
  wholesale: 'wholesale.manage',
} as const satisfies Record<string, Permission | null>;

export type Topic = keyof typeof TOPIC_PERMISSIONS;

/** Says only what changed; the app then pulls. A null `branchId` concerns the whole business. */
export interface ChangeEvent {
  topic: Topic;
  branchId: string | null;
}
