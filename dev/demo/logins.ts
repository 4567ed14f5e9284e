import type { Role } from '@persiana/domain/access/permissions';

/** Fictional staff of the fictional demo business. Their sign-in codes arrive in the dev console. */
export const DEMO_LOGINS: Record<Role, { email: string; name: string }> = {
  admin: { email: 'admin@demo.test', name: 'Marta Giménez' },
  manager: { email: 'encargado@demo.test', name: 'Julián Sosa' },
  salesperson: { email: 'vendedor@demo.test', name: 'Carla Benítez' },
  cashier: { email: 'cajero@demo.test', name: 'Nico Acuña' },
};

export const DEMO_SUPPLIER_LOGIN = { email: 'mayorista@demo.test', name: 'Raúl Quiroga' };

/** The PIN of the demo's administrator and manager. */
export const DEMO_PIN = '246810';
