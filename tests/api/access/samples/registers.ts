import { closeRegister as closeShift, getShift } from '../../../support/registers';
import { ensureRegister } from '../../../support/sales';
import { defineBranchSample } from '../sample';

async function buildRegisterInput({ shop, user }) {
  return { registerId: await ensureRegister(user, shop.branchId) };
}

export const getCurrentRegister = defineBranchSample();

export const listRegisters = defineBranchSample();

export const getRegister = defineBranchSample(buildRegisterInput);

export const openRegister = defineBranchSample(async ({ shop, user }) => {
  await closeShift(user, shop.branchId);
  return { branchId: shop.branchId, openingFloat: 0 };
});

export const moveCash = defineBranchSample(async (fixture) => ({
  ...(await buildRegisterInput(fixture)),
  kind: 'cashIn',
  amount: 1000,
  reason: 'Cambio',
}));

export const closeRegister = defineBranchSample(async (fixture) => ({
  ...(await buildRegisterInput(fixture)),
  counted: { cash: 0 },
  note: 'Sin contar',
}));

export const approveRegister = defineBranchSample(async ({ shop, user }) => {
  const registerId = await closeShift(user, shop.branchId);
  return { registerId, version: (await getShift(user, registerId)).version };
});
