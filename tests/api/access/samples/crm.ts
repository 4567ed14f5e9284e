import * as crm from '../../../support/crm';
import { createCustomer } from '../../../support/customers';
import { defineBusinessSample } from '../sample';

const buildOpportunityKey = async ({ shop }) => ({
  opportunityId: (await crm.createOpportunity(shop)).id,
});
const buildTaskKey = async ({ shop }) => ({ taskId: (await crm.createTask(shop)).id });

export const getPipeline = defineBusinessSample(({ user }) => ({ ownerId: user.id }));
export const listOpportunities = defineBusinessSample(async ({ shop }) => ({
  customerId: (await crm.createOpportunity(shop)).customerId,
}));
export const getOpportunity = defineBusinessSample(buildOpportunityKey);
export const createOpportunity = defineBusinessSample(({ shop }) =>
  crm.buildOpportunityInput(shop),
);
export const updateOpportunity = defineBusinessSample(async ({ shop }) =>
  crm.buildOpportunityInput(shop, { ...(await buildOpportunityKey({ shop })), version: 0 }),
);
export const moveOpportunity = defineBusinessSample(async ({ shop }) => ({
  ...(await buildOpportunityKey({ shop })),
  stage: 'won',
}));

export const deleteOpportunity = defineBusinessSample(buildOpportunityKey);

export const listTasks = defineBusinessSample(({ user }) => ({ assigneeId: user.id }));
export const createTask = defineBusinessSample(async ({ shop }) =>
  crm.buildTaskInput(shop, await buildOpportunityKey({ shop })),
);
export const updateTask = defineBusinessSample(async ({ shop }) =>
  crm.buildTaskInput(shop, {
    ...(await buildTaskKey({ shop })),
    customerId: (await createCustomer(shop)).id,
    version: 0,
  }),
);
export const setTaskDone = defineBusinessSample(async ({ shop }) => ({
  ...(await buildTaskKey({ shop })),
  isDone: true,
}));
export const deleteTask = defineBusinessSample(buildTaskKey);
export const listAssignees = defineBusinessSample();
