import { z } from 'zod';
import { BALANCE_CONDITIONS, CAMPAIGN_STATUSES } from '@persiana/domain/campaigns/campaign';
import { defineEndpoint } from './core/endpoint';
import {
  allowBlank,
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { tagSchema } from './customers';

const dayCountSchema = z.int().min(1).max(3650).nullable().default(null);

/** The name is kept only to show the rule. */
const namedRecordSchema = z
  .object({ id: idSchema, name: createTextSchema(200) })
  .nullable()
  .default(null);

/** A customer must meet every rule that is not null. */
export const segmentRulesSchema = z
  .object({
    purchasedWithinDays: dayCountSchema,
    inactiveForDays: dayCountSchema.describe('Has purchased, but not in this many days'),
    minSpent: amountSchema.nullable().default(null),
    maxSpent: amountSchema.nullable().default(null),
    product: namedRecordSchema,
    category: namedRecordSchema,
    branch: namedRecordSchema.describe(
      'Has purchased there; the other rules count only that branch',
    ),
    tag: allowBlank(tagSchema),
    balance: z.enum(BALANCE_CONDITIONS).nullable().default(null),
  })
  .refine(({ minSpent, maxSpent }) => (minSpent ?? 0) <= (maxSpent ?? Infinity), {
    path: ['maxSpent'],
    message: 'El máximo no puede ser menor que el mínimo.',
  });

const segmentSchema = z.object({ id: idSchema, name: z.string(), rules: segmentRulesSchema });

export const campaignFieldsSchema = z.object({
  rules: segmentRulesSchema,
  subject: createTextSchema(150),
  body: createTextSchema(10_000).describe("Plain text. {nombre} becomes the customer's name"),
  couponCode: createOptionalTextSchema(30),
});

const campaignSummarySchema = z.object({
  id: idSchema,
  subject: z.string(),
  status: z.enum(CAMPAIGN_STATUSES),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  recipientCount: z.int(),
  sentCount: z.int(),
  failedCount: z.int(),
  skippedCount: z.int().describe('No consent, no address, or an address that was already mailed'),
});

const campaignSchema = campaignSummarySchema.extend({
  ...campaignFieldsSchema.shape,
  couponDescription: z.string().nullable(),
  version: versionSchema,
});

export type SegmentRules = z.infer<typeof segmentRulesSchema>;
export type SavedSegment = z.infer<typeof segmentSchema>;
export type CampaignSummary = z.infer<typeof campaignSummarySchema>;
export type CampaignDetail = z.infer<typeof campaignSchema>;

const campaignKeySchema = z.object({ campaignId: idSchema });

export const campaignsApi = {
  countSegment: defineEndpoint({
    method: 'POST',
    path: '/segments/count',
    summary: 'How many customers meet some rules, and how many of them accept email',
    access: 'campaigns.manage',
    input: z.object({ rules: segmentRulesSchema }),
    output: z.object({ customerCount: z.int(), reachableCount: z.int() }),
    topics: ['customers'],
  }),

  listSegments: defineEndpoint({
    method: 'GET',
    path: '/segments',
    summary: 'Saved segments by name',
    access: 'campaigns.manage',
    input: emptySchema,
    output: z.object({ items: z.array(segmentSchema) }),
    topics: ['campaigns'],
  }),

  saveSegment: defineEndpoint({
    method: 'POST',
    path: '/segments',
    summary: 'Save rules under a name, replacing the segment that has it',
    access: 'campaigns.manage',
    input: z.object({ commandId: idSchema, name: createTextSchema(60), rules: segmentRulesSchema }),
    output: z.object({ id: idSchema }),
  }),

  deleteSegment: defineEndpoint({
    method: 'DELETE',
    path: '/segments/:segmentId',
    summary: 'Delete a saved segment. Campaigns keep their own copy of its rules',
    access: 'campaigns.manage',
    input: z.object({ segmentId: idSchema }),
    output: emptySchema,
  }),

  listCampaigns: defineEndpoint({
    method: 'GET',
    path: '/campaigns',
    summary: 'Campaigns, newest first',
    access: 'campaigns.manage',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(campaignSummarySchema),
    topics: ['campaigns'],
  }),

  getCampaign: defineEndpoint({
    method: 'GET',
    path: '/campaigns/:campaignId',
    summary: 'A campaign with its progress',
    access: 'campaigns.manage',
    input: campaignKeySchema,
    output: campaignSchema,
    topics: ['campaigns'],
  }),

  createCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns',
    summary: 'Save a draft campaign',
    access: 'campaigns.manage',
    input: campaignFieldsSchema.extend({ commandId: idSchema }),
    output: z.object({ id: idSchema }),
  }),

  updateCampaign: defineEndpoint({
    method: 'PUT',
    path: '/campaigns/:campaignId',
    summary: 'Edit a draft campaign',
    access: 'campaigns.manage',
    input: campaignFieldsSchema.extend({ campaignId: idSchema, version: versionSchema }),
    output: emptySchema,
  }),

  deleteCampaign: defineEndpoint({
    method: 'DELETE',
    path: '/campaigns/:campaignId',
    summary: 'Delete a draft campaign',
    access: 'campaigns.manage',
    input: campaignKeySchema,
    output: emptySchema,
  }),

  sendTestMessage: defineEndpoint({
    method: 'POST',
    path: '/campaigns/:campaignId/test',
    summary: "Send a campaign's message to the user's own address",
    access: 'campaigns.manage',
    input: campaignKeySchema,
    output: emptySchema,
  }),

  sendCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns/:campaignId/send',
    summary: 'Start sending a draft. A repeat mails nobody twice',
    access: 'campaigns.manage',
    input: campaignKeySchema,
    output: emptySchema,
  }),

  stopCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns/:campaignId/stop',
    summary: 'Stop a campaign that is being sent',
    access: 'campaigns.manage',
    input: campaignKeySchema,
    output: emptySchema,
  }),

  resumeCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns/:campaignId/resume',
    summary: 'Send a stopped campaign to the recipients that it had not reached',
    access: 'campaigns.manage',
    input: campaignKeySchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),

  retryCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns/:campaignId/retry',
    summary: 'Send again the failed messages of a finished campaign',
    access: 'campaigns.manage',
    input: campaignKeySchema.extend({ commandId: idSchema }),
    output: emptySchema,
  }),
};
