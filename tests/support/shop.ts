import { randomInt } from 'node:crypto';
import { authApi } from '@persiana/contracts/auth';
import { businessApi } from '@persiana/contracts/business';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { computeCuitCheckDigit } from '@persiana/domain/tax/cuit';
import { insertMember } from '../../dev/insertMember';
import { generateEmail, signIn } from './users';

export function generateCuit() {
  const digits = `30${randomInt(10_000_000, 100_000_000)}`;
  return digits + computeCuitCheckDigit(digits);
}

export function buildBusinessInput(overrides = {}) {
  return {
    ownerName: 'Ana Prueba',
    name: 'Almacén de prueba',
    cuit: generateCuit(),
    vatCondition: 'RI',
    posNumber: 1,
    branchName: 'Sucursal 1',
    branchAddress: 'Calle 1, Rosario',
    ...overrides,
  };
}

/** A new RI business with one branch and a signed-in administrator. */
export async function createShop(server, overrides = {}) {
  await server.started;
  const admin = await signIn(server);
  const input = buildBusinessInput(overrides);
  const { businessId } = await admin.call(businessApi.createBusiness, input);
  const { user } = await admin.call(authApi.getSession);
  return { server, businessId, cuit: input.cuit, branchId: user.branchIds[0], admin };
}

export async function addBranch(shop, name = 'Sucursal 2') {
  const { id } = await shop.admin.call(businessApi.createBranch, { name, address: 'Calle 2' });
  return id;
}

export async function addMember(shop, role, overrides = {}) {
  const member = {
    email: generateEmail(),
    name: `${ROLE_LABELS[role]} de prueba`,
    role,
    branchIds: [shop.branchId],
    ...overrides,
  };
  await insertMember(shop.server, shop.businessId, member);
  return signIn(shop.server, member.email);
}
