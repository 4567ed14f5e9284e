import { crmApi } from '@persiana/contracts/crm';
import { getBusinessDate } from '@persiana/domain/time';
import { createCustomer } from './customers';

export async function buildOpportunityInput(shop, overrides = {}) {
  const customerId = overrides.customerId ?? (await createCustomer(shop)).id;
  return {
    title: 'Cajas navideñas',
    value: 500_000,
    ownerId: shop.admin.id,
    customerId,
    ...overrides,
  };
}

export async function createOpportunity(shop, overrides = {}) {
  const input = await buildOpportunityInput(shop, overrides);
  return { ...input, ...(await shop.admin.call(crmApi.createOpportunity, input)) };
}

export function buildTaskInput(shop, overrides = {}) {
  return { title: 'Llamar', dueDate: getBusinessDate(), assigneeId: shop.admin.id, ...overrides };
}

export function createTask(shop, overrides = {}) {
  return shop.admin.call(crmApi.createTask, buildTaskInput(shop, overrides));
}
