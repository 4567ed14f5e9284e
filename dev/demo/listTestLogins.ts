import { DEMO_SUPPLIER_LOGIN } from './createDemoSupplier';
import { DEMO_LOGINS } from './logins';
import { DEMO_PIN } from './seedRegisters';

/** One line per login, for the terminal and the dev console. */
export function listTestLogins(): string[] {
  return [
    ...Object.entries(DEMO_LOGINS).map(([role, { email }]) => `${email} (${role})`),
    `${DEMO_SUPPLIER_LOGIN.email} (admin of the supplier)`,
    `PIN of the admin and the manager: ${DEMO_PIN}`,
  ];
}
