import { defineBusinessSample } from '../sample';

export const importCustomers = defineBusinessSample(() => ({
  customers: [{ row: 2, name: 'Rosa Díaz', tags: ['vecino'], balance: 100_000 }],
}));
export const exportCustomers = defineBusinessSample();
