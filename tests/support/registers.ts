import { registersApi } from '@persiana/contracts/registers';
import { ensureRegister } from './sales';

export function getShift(user, registerId) {
  return user.call(registersApi.getRegister, { registerId });
}

/** Closes the user's register with an exact count, and resolves with its id. */
export async function closeRegister(user, branchId) {
  const registerId = await ensureRegister(user, branchId);
  const { expected } = await getShift(user, registerId);
  await user.call(registersApi.closeRegister, { registerId, counted: { cash: 0, ...expected } });
  return registerId;
}

export async function approveRegister(manager, registerId) {
  const { version } = await getShift(manager, registerId);
  await manager.call(registersApi.approveRegister, { registerId, version });
}
