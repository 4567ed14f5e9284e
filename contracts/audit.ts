import { z } from 'zod';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '@persiana/domain/audit/auditEvents';
import { defineEndpoint } from './core/endpoint';
import { TOPIC_PERMISSIONS, type Topic } from './core/events';
import { idSchema, timestampSchema } from './core/fields';
import { createPageSchema, cursorSchema } from './core/paging';
import { periodSchema } from './core/period';

const auditEntrySchema = z.object({
  id: idSchema,
  occurredAt: timestampSchema,
  userName: z.string().nullable().describe('Null for a job or a shopper'),
  branchName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  entity: z.enum(AUDIT_ENTITIES),
  entityId: idSchema,
  label: z.string(),
  changes: z
    .array(
      z.object({ field: z.string(), before: z.string().nullable(), after: z.string().nullable() }),
    )
    .describe("In the user's words"),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditApi = {
  listAuditEvents: defineEndpoint({
    method: 'GET',
    path: '/audit-events',
    summary: 'Who changed what, newest first',
    access: 'audit.view',
    input: periodSchema.safeExtend({
      userId: idSchema.optional(),
      branchId: idSchema.optional(),
      action: z.enum(AUDIT_ACTIONS).optional(),
      entity: z.enum(AUDIT_ENTITIES).optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(auditEntrySchema),
    topics: Object.keys(TOPIC_PERMISSIONS) as Topic[],
  }),
};
