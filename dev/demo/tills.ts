import { sumBy } from 'es-toolkit';
import { registersApi } from '@persiana/contracts/registers';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ContractClient } from '../apiClient';

export const OPENING_FLOAT = 2_000_000;

export interface Till {
  branchId: string;
  registerId: string;
}

export type Basket = { variantId: string; price: number }[];
export type DemoPaymentMethod = 'cash' | 'terminal' | 'transfer' | 'account';

export async function openTill(user: ContractClient, branchId: string): Promise<Till> {
  const { id } = await user.call(registersApi.openRegister, {
    branchId,
    openingFloat: OPENING_FLOAT,
  });
  return { branchId, registerId: id };
}

export async function getOpenTill(user: ContractClient, branchId: string): Promise<Till> {
  const { register } = await user.call(registersApi.getCurrentRegister, { branchId });
  if (!register) throw new Error(`The demo user has no open register at branch ${branchId}`);
  return { branchId, registerId: register.id };
}

/** One unit of each item at list price, with a single payment. */
export function buildSale(
  till: Till,
  basket: Basket,
  method: DemoPaymentMethod = 'cash',
  discount = 0,
) {
  return {
    ...till,
    soldAt: new Date().toISOString(),
    lines: basket.map(({ variantId, price }) => ({
      variantId,
      quantity: ONE_UNIT,
      unitPrice: price,
    })),
    payments: [{ method, amount: sumBy(basket, ({ price }) => price) - discount }],
  };
}
