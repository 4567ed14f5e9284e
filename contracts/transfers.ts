import { z } from 'zod';
import { DISCREPANCY_OUTCOMES } from '@persiana/domain/transfers/discrepancy';
import { TRANSFER_STATUSES } from '@persiana/domain/transfers/transferStatus';
import { defineEndpoint } from './core/endpoint';
import {
  createOptionalTextSchema,
  emptySchema,
  idSchema,
  positiveQuantitySchema,
  quantitySchema,
  thousandthsSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { createLinesSchema, lotKeyShape, stockItemShape } from './stock';

const MAX_LOT_LINES = 3000;

const noteSchema = createOptionalTextSchema(300);

const draftShape = {
  fromBranchId: idSchema,
  toBranchId: idSchema,
  note: noteSchema,
  lines: createLinesSchema(z.object({ variantId: idSchema, quantity: positiveQuantitySchema })),
};

export const transferDraftSchema = z.object(draftShape);

const transferCommandSchema = z.object({ commandId: idSchema, transferId: idSchema });

const transferSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  status: z.enum(TRANSFER_STATUSES),
  fromBranchName: z.string(),
  toBranchName: z.string(),
  productCount: z.int(),
  createdAt: timestampSchema,
});

const transferLineSchema = z.object({
  id: idSchema,
  ...stockItemShape,
  ...lotKeyShape,
  quantity: thousandthsSchema,
  received: thousandthsSchema,
  resolved: thousandthsSchema,
});

const transferEventSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'created',
    'edited',
    'sent',
    'received',
    'discrepancy',
    'cancelled',
    ...DISCREPANCY_OUTCOMES,
  ]),
  lineId: idSchema.nullable(),
  quantity: thousandthsSchema.nullable(),
  note: z.string().nullable(),
  userName: z.string(),
  occurredAt: timestampSchema,
});

const transferDetailSchema = transferSummarySchema.extend({
  fromBranchId: idSchema,
  toBranchId: idSchema,
  note: z.string().nullable(),
  deliveryNoteId: idSchema.nullable(),
  version: versionSchema,
  lines: z.array(transferLineSchema),
  events: z.array(transferEventSchema),
});

export type TransferDraft = z.infer<typeof transferDraftSchema>;
export type TransferSummary = z.infer<typeof transferSummarySchema>;
export type TransferLine = z.infer<typeof transferLineSchema>;
export type TransferEvent = z.infer<typeof transferEventSchema>;
export type TransferDetail = z.infer<typeof transferDetailSchema>;

export const transfersApi = {
  listTransfers: defineEndpoint({
    method: 'GET',
    path: '/transfers',
    summary: "Transfers from or to the user's branches, newest first",
    access: 'stock.manage',
    input: z.object({ status: z.enum(TRANSFER_STATUSES).optional(), cursor: cursorSchema }),
    output: createPageSchema(transferSummarySchema),
    topics: ['transfers'],
  }),

  listTransferBranches: defineEndpoint({
    method: 'GET',
    path: '/transfers/branches',
    summary: 'The names of all the branches that can be an end of a transfer',
    access: 'stock.manage',
    input: z.object({}),
    output: z.object({ items: z.array(z.object({ id: idSchema, name: z.string() })) }),
    topics: ['business'],
  }),

  getTransfer: defineEndpoint({
    method: 'GET',
    path: '/transfers/:transferId',
    summary: 'A transfer with its lines and timeline',
    access: 'stock.manage',
    input: z.object({ transferId: idSchema }),
    output: transferDetailSchema,
    topics: ['transfers'],
  }),

  createTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Draft a transfer, as a manager of either end',
    access: 'stock.manage',
    input: z.object({ commandId: idSchema, ...draftShape }),
    output: z.object({ id: idSchema }),
  }),

  updateTransfer: defineEndpoint({
    method: 'PUT',
    path: '/transfers/:transferId',
    summary: 'Edit a draft',
    access: 'stock.manage',
    input: z.object({ transferId: idSchema, version: versionSchema, ...draftShape }),
    output: emptySchema,
  }),

  cancelTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers/:transferId/cancel',
    summary: 'Cancel a draft',
    access: 'stock.manage',
    input: transferCommandSchema,
    output: emptySchema,
  }),

  sendTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers/:transferId/send',
    summary:
      "Put a draft's units in transit and issue its delivery note, as a manager of the origin",
    access: 'stock.manage',
    input: transferCommandSchema.extend({ version: versionSchema }),
    output: emptySchema,
  }),

  receiveTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers/:transferId/receive',
    summary: 'Record the quantity received of every line, as a manager of the destination',
    access: 'stock.manage',
    input: transferCommandSchema.extend({
      lines: z.array(z.object({ lineId: idSchema, received: quantitySchema })).max(MAX_LOT_LINES),
      note: noteSchema,
    }),
    output: z.object({ status: z.enum(TRANSFER_STATUSES) }),
  }),

  resolveDiscrepancy: defineEndpoint({
    method: 'POST',
    path: '/transfers/:transferId/resolutions',
    summary: "Settle all or part of a line's difference as arrived, returned or lost",
    access: 'stock.manage',
    input: transferCommandSchema.extend({
      lineId: idSchema,
      outcome: z.enum(DISCREPANCY_OUTCOMES),
      quantity: positiveQuantitySchema,
      note: noteSchema,
    }),
    output: emptySchema,
  }),
};
