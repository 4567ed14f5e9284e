export const ROLES = ['cashier', 'salesperson', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  cashier: 'Cajero',
  salesperson: 'Vendedor',
  manager: 'Encargado',
  admin: 'Administrador',
};

const FROM_SALESPERSON = ['salesperson', 'manager', 'admin'] as const;
const FROM_MANAGER = ['manager', 'admin'] as const;
const ADMIN_ONLY = ['admin'] as const;

/** The one table of who may do what. The server enforces it; the app hides what it forbids. */
const ROLES_BY_PERMISSION = {
  'sales.create': ROLES,
  'sales.view': ROLES,
  'sales.discount': FROM_SALESPERSON,
  'sales.override': FROM_MANAGER,

  'registers.operate': ROLES,
  'registers.approve': FROM_MANAGER,

  'products.view': ROLES,
  'products.edit': FROM_MANAGER,
  'prices.edit': FROM_MANAGER,
  'costs.view': FROM_MANAGER,
  'promotions.manage': FROM_MANAGER,

  'stock.view': ROLES,
  'stock.count': ROLES,
  'stock.manage': FROM_MANAGER,

  'documents.view': ROLES,
  'documents.manage': FROM_MANAGER,
  'quotes.manage': FROM_SALESPERSON,

  'customers.view': ROLES,
  'customers.edit': ROLES,
  'accounts.collect': ROLES,
  'accounts.manage': FROM_MANAGER,
  'crm.manage': FROM_SALESPERSON,
  'campaigns.manage': FROM_MANAGER,

  'orders.manage': FROM_SALESPERSON,
  'store.manage': ADMIN_ONLY,

  'wholesale.manage': FROM_MANAGER,

  'reports.view': FROM_MANAGER,
  'commissions.viewOwn': FROM_SALESPERSON,
  'finance.manage': FROM_MANAGER,
  'audit.view': FROM_MANAGER,
  'team.manage': ADMIN_ONLY,
  'business.manage': ADMIN_ONLY,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

/** The ids of the branches where the user's role at that branch grants `permission`. */
export function listPermittedBranchIds(
  branches: readonly { id: string; role: Role }[],
  permission: Permission,
): string[] {
  return branches.filter(({ role }) => hasPermission(role, permission)).map(({ id }) => id);
}
