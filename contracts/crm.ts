import { z } from 'zod';
import { OPPORTUNITY_STAGES } from '@persiana/domain/crm/stages';
import { defineEndpoint } from './core/endpoint';
import {
  amountSchema,
  centavosSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  queryFlagSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';

const stageSchema = z.enum(OPPORTUNITY_STAGES);

export const opportunityFieldsSchema = z.object({
  title: createTextSchema(120),
  customerId: idSchema,
  value: amountSchema.nullish().transform((value) => value ?? 0),
  ownerId: idSchema,
  notes: createOptionalTextSchema(2000),
});

const opportunitySchema = z.object({
  id: idSchema,
  title: z.string(),
  customerId: idSchema,
  customerName: z.string(),
  value: centavosSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  notes: z.string().nullable(),
  stage: stageSchema,
  stageChangedAt: timestampSchema,
  quoteId: idSchema.nullable().describe('Its latest quote, or the one that was converted'),
  version: versionSchema,
});

const stageTotalSchema = z.object({ stage: stageSchema, count: z.int(), value: centavosSchema });

export const taskFieldsSchema = z.object({
  title: createTextSchema(200),
  dueDate: dateSchema,
  assigneeId: idSchema,
  customerId: idSchema.nullable().default(null),
  opportunityId: idSchema.nullable().default(null).describe('Its customer replaces customerId'),
});

const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  dueDate: dateSchema,
  assigneeId: idSchema,
  assigneeName: z.string(),
  customerId: idSchema.nullable(),
  customerName: z.string().nullable(),
  opportunityId: idSchema.nullable(),
  isDone: z.boolean(),
  version: versionSchema,
});

export type OpportunityDetail = z.infer<typeof opportunitySchema>;
export type StageTotal = z.infer<typeof stageTotalSchema>;
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type TaskDetail = z.infer<typeof taskSchema>;

export const crmApi = {
  getPipeline: defineEndpoint({
    method: 'GET',
    path: '/opportunities/pipeline',
    summary: 'The number and value of the opportunities at each stage',
    access: 'crm.manage',
    input: z.object({ ownerId: idSchema.optional() }),
    output: z.object({ stages: z.array(stageTotalSchema) }),
    topics: ['crm'],
  }),

  listOpportunities: defineEndpoint({
    method: 'GET',
    path: '/opportunities',
    summary: 'Opportunities, most recently moved first',
    access: 'crm.manage',
    input: z.object({
      stage: stageSchema.optional(),
      ownerId: idSchema.optional(),
      customerId: idSchema.optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(opportunitySchema),
    topics: ['crm'],
  }),

  getOpportunity: defineEndpoint({
    method: 'GET',
    path: '/opportunities/:opportunityId',
    summary: 'An opportunity',
    access: 'crm.manage',
    input: z.object({ opportunityId: idSchema }),
    output: opportunitySchema,
    topics: ['crm'],
  }),

  createOpportunity: defineEndpoint({
    method: 'POST',
    path: '/opportunities',
    summary: 'Add an opportunity as a lead',
    access: 'crm.manage',
    input: opportunityFieldsSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updateOpportunity: defineEndpoint({
    method: 'PUT',
    path: '/opportunities/:opportunityId',
    summary: 'Edit an opportunity',
    access: 'crm.manage',
    input: opportunityFieldsSchema.extend({ opportunityId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),

  moveOpportunity: defineEndpoint({
    method: 'PUT',
    path: '/opportunities/:opportunityId/stage',
    summary: 'Move an opportunity to another stage',
    access: 'crm.manage',
    input: z.object({ opportunityId: idSchema, stage: stageSchema }),
    output: emptySchema,
  }),

  deleteOpportunity: defineEndpoint({
    method: 'DELETE',
    path: '/opportunities/:opportunityId',
    summary: 'Delete an opportunity and its tasks. Its quotes are kept',
    access: 'crm.manage',
    input: z.object({ opportunityId: idSchema }),
    output: emptySchema,
  }),

  listTasks: defineEndpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'Open tasks, earliest due first; or completed ones, latest due first',
    access: 'crm.manage',
    input: z.object({
      isDone: queryFlagSchema.default(false),
      dueBy: dateSchema.optional(),
      assigneeId: idSchema.optional(),
      customerId: idSchema.optional(),
      opportunityId: idSchema.optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(taskSchema),
    topics: ['crm'],
  }),

  createTask: defineEndpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Add a task',
    access: 'crm.manage',
    input: taskFieldsSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updateTask: defineEndpoint({
    method: 'PUT',
    path: '/tasks/:taskId',
    summary: 'Edit a task',
    access: 'crm.manage',
    input: taskFieldsSchema.extend({ taskId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),

  setTaskDone: defineEndpoint({
    method: 'PUT',
    path: '/tasks/:taskId/done',
    summary: 'Complete or reopen a task',
    access: 'crm.manage',
    input: z.object({ taskId: idSchema, isDone: z.boolean() }),
    output: emptySchema,
  }),

  deleteTask: defineEndpoint({
    method: 'DELETE',
    path: '/tasks/:taskId',
    summary: 'Delete a task',
    access: 'crm.manage',
    input: z.object({ taskId: idSchema }),
    output: emptySchema,
  }),

  listAssignees: defineEndpoint({
    method: 'GET',
    path: '/tasks/assignees',
    summary: 'The active users who can own an opportunity or a task',
    access: 'crm.manage',
    input: emptySchema,
    output: z.object({ items: z.array(z.object({ id: idSchema, name: z.string() })) }),
    topics: ['team'],
  }),
};
