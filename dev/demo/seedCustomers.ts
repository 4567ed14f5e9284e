import { accountsApi } from '@persiana/contracts/accounts';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { customersApi } from '@persiana/contracts/customers';
import { computeCuitCheckDigit } from '@persiana/domain/tax/cuit';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';

function describeCompany(cuitDigits: string, vatCondition: 'RI' | 'Monotributo' | 'Exento') {
  return {
    cuit: `${cuitDigits}${computeCuitCheckDigit(cuitDigits)}`,
    vatCondition,
    tags: ['empresa'],
  };
}

function describeAccount(limitPesos: number, balancePesos: number, dueInDays: number) {
  return {
    creditLimit: limitPesos * 100,
    balance: balancePesos * 100,
    dueDate: shiftDate(getBusinessDate(), dueInDays),
  };
}

const CUSTOMERS = [
  {
    name: 'Rotisería Don Pepe S.R.L.',
    email: 'compras@donpepe.test',
    address: 'Mendoza 3150, Rosario',
    notes: 'Recibe mercadería hasta las 11. Paga los viernes por transferencia.',
    ...describeCompany('3070998877', 'RI'),
    ...describeAccount(900_000, 186_400, -12),
  },
  {
    name: 'Bar La Esquina',
    email: 'hola@laesquina.test',
    ...describeCompany('2031456789', 'Monotributo'),
    ...describeAccount(200_000, 124_800, -45),
  },
  {
    name: 'Club Social Arroyito',
    email: 'tesoreria@arroyito.test',
    ...describeCompany('3054123456', 'Exento'),
    ...describeAccount(150_000, 58_900, -104),
  },
  {
    name: 'Estudio Ferreyra y Asociados',
    email: 'recepcion@ferreyra.test',
    ...describeCompany('3071555222', 'RI'),
    ...describeAccount(300_000, 42_300, 18),
  },
  {
    name: 'Lucía Fernández',
    dni: '32456789',
    email: 'lucia@correo.test',
    tags: ['vecino', 'frecuente'],
    ...describeAccount(120_000, 23_500, 9),
  },
  {
    name: 'Ramón Ledesma',
    dni: '14220871',
    tags: ['vecino'],
    ...describeAccount(40_000, 17_650, -71),
  },
  {
    name: 'Graciela Paz',
    dni: '18903442',
    email: 'graciela@correo.test',
    tags: ['frecuente'],
    ...describeAccount(0, -6_200, 0),
  },
  { name: 'Tomás Aguirre', dni: '40118236', email: 'tomas@correo.test', tags: ['frecuente'] },
  { name: 'Valentina Núñez', email: 'valentina@correo.test', hasOptedIn: false },
  { name: 'Martín Ibáñez', dni: '29774105', email: 'martin@correo.test', tags: ['vecino'] },
];

export async function findDemoCustomerId(shop: DemoShop, search: string): Promise<string> {
  const [customer] = (await shop.admin.call(customersApi.listCustomers, { search })).items;
  if (!customer) throw new Error(`No demo customer matches "${search}"`);
  return customer.id;
}

export async function seedCustomers(shop: DemoShop): Promise<void> {
  await shop.admin.call(customerImportApi.importCustomers, {
    customers: CUSTOMERS.map((customer, index) => ({
      row: index + 1,
      phone: `341 555-01${10 + index}`,
      hasOptedIn: 'email' in customer,
      ...customer,
    })),
  });
  await shop.admin.call(accountsApi.collectPayment, {
    branchId: shop.mainBranchId,
    customerId: await findDemoCustomerId(shop, 'Don Pepe'),
    method: 'transfer',
    amount: 8_000_000,
    reference: '48120377',
  });
}
