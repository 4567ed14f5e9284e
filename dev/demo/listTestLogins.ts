import { DEMO_LOGINS, DEMO_PIN, DEMO_SUPPLIER_LOGIN } from './logins';

/** One line per login, for the terminal and the dev console. */
export function listTestLogins(): string[] {
  return [
    ...Object.entries(DEMO_LOGINS).map(([role, { email }]) => `${email} (${role})`),
    `${DEMO_SUPPLIER_LOGIN.email} (admin of the supplier)`,
    `PIN of the admin and the manager: ${DEMO_PIN}`,
  ];
}
