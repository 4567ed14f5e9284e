import { authApi } from '@persiana/contracts/auth';
import { businessApi } from '@persiana/contracts/business';
import { createContractClient, requestSession } from '../apiClient';
import { insertMember } from '../insertMember';
import type { DevServer } from '../startDevServer';
import { DEMO_LOGINS } from './logins';

export type DemoShop = Awaited<ReturnType<typeof createDemoShop>>;

export async function signInDemoUser(server: DevServer, email: string) {
  const { token, user } = await requestSession(server, email);
  return { id: user.id, ...createContractClient(server.url, { Authorization: `Bearer ${token}` }) };
}

export async function createDemoShop(server: DevServer) {
  const admin = await signInDemoUser(server, DEMO_LOGINS.admin.email);
  const { businessId } = await admin.call(businessApi.createBusiness, {
    ownerName: DEMO_LOGINS.admin.name,
    name: 'Almacén El Ceibo',
    cuit: '30-71234567-1',
    vatCondition: 'RI',
    posNumber: 3,
    branchName: 'Centro',
    branchAddress: 'San Martín 845, Rosario',
  });
  const [mainBranchId = ''] = (await admin.call(authApi.getSession)).user.branchIds;
  const { id: secondBranchId } = await admin.call(businessApi.createBranch, {
    name: 'Pichincha',
    address: 'Jujuy 2610, Rosario',
  });

  async function addMember(
    role: keyof typeof DEMO_LOGINS,
    branchIds: string[],
    commissionRate = 0,
  ) {
    const login = DEMO_LOGINS[role];
    await insertMember(server, businessId, { ...login, role, branchIds, commissionRate });
    return signInDemoUser(server, login.email);
  }

  return {
    server,
    businessId,
    mainBranchId,
    secondBranchId,
    admin,
    manager: await addMember('manager', [mainBranchId, secondBranchId]),
    salesperson: await addMember('salesperson', [mainBranchId], 300),
    cashier: await addMember('cashier', [secondBranchId]),
  };
}
