import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { ROLES } from '@persiana/domain/access/permissions';
import { defineEndpoint } from './core/endpoint';
import {
  createTextSchema,
  emailSchema,
  emptySchema,
  idSchema,
  rateSchema,
  timestampSchema,
  versionSchema,
} from './core/fields';

export const BRANCH_ROLES = ['cashier', 'salesperson', 'manager'] as const;

const assignmentSchema = z.object({
  branchId: idSchema,
  role: z
    .enum(BRANCH_ROLES)
    .nullable()
    .default(null)
    .describe("Null when the user's own role applies"),
});

export const membershipSchema = z
  .object({
    name: createTextSchema(80),
    role: z.enum(ROLES),
    assignments: z
      .array(assignmentSchema)
      .max(200)
      .overwrite((assignments) => uniqBy(assignments, ({ branchId }) => branchId)),
    commissionRate: rateSchema.default(0),
  })
  .refine(({ role, assignments }) => role === 'admin' || assignments.length > 0, {
    path: ['assignments'],
    message: 'Elegí al menos una sucursal.',
  });

const memberSchema = z.object({
  ...membershipSchema.shape,
  id: idSchema,
  email: z.string(),
  isActive: z.boolean(),
  version: versionSchema,
});

const invitationSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  expiresAt: timestampSchema,
});

const ownInvitationSchema = invitationSchema.extend({ businessName: z.string() });

export type OwnInvitation = z.infer<typeof ownInvitationSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Member = z.infer<typeof memberSchema>;

export const teamApi = {
  getTeam: defineEndpoint({
    method: 'GET',
    path: '/team',
    summary: "The business's users and pending invitations",
    access: 'team.manage',
    input: emptySchema,
    output: z.object({
      members: z.array(memberSchema),
      invitations: z.array(invitationSchema.extend({ name: z.string(), email: z.string() })),
    }),
    topics: ['team'],
  }),

  listColleagues: defineEndpoint({
    method: 'GET',
    path: '/team/colleagues',
    summary: 'The names of those who work at a branch, or at any branch of the user',
    access: 'member',
    input: z.object({ branchId: idSchema.optional() }),
    output: z.object({
      items: z.array(z.object({ id: idSchema, name: z.string(), isActive: z.boolean() })),
    }),
    topics: ['team'],
  }),

  inviteMember: defineEndpoint({
    method: 'POST',
    path: '/team/invitations',
    summary: 'Invite someone by email, replacing an earlier invitation to that address',
    access: 'team.manage',
    input: membershipSchema.safeExtend({ commandId: idSchema, email: emailSchema }),
    output: z.object({ id: idSchema }),
  }),

  cancelInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/team/invitations/:invitationId',
    summary: 'Withdraw an invitation',
    access: 'team.manage',
    input: z.object({ invitationId: idSchema }),
    output: emptySchema,
  }),

  updateMember: defineEndpoint({
    method: 'PUT',
    path: '/team/members/:userId',
    summary: "Change a user's role, branches, commission or active state",
    access: 'team.manage',
    input: membershipSchema.safeExtend({
      userId: idSchema,
      isActive: z.boolean(),
      version: versionSchema,
    }),
    output: emptySchema,
  }),

  listOwnInvitations: defineEndpoint({
    method: 'GET',
    path: '/invitations',
    summary: "The invitations sent to the user's address",
    access: 'signedIn',
    input: emptySchema,
    output: z.object({
      items: z.array(ownInvitationSchema),
      refusal: z
        .string()
        .nullable()
        .describe('Why the user cannot leave their business to accept one'),
    }),
    topics: ['team'],
  }),

  acceptInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary: 'Join the business that sent an invitation, abandoning an unused one of their own',
    access: 'signedIn',
    input: z.object({ invitationId: idSchema }),
    output: emptySchema,
  }),

  declineInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/invitations/:invitationId',
    summary: "Decline an invitation sent to the user's address",
    access: 'signedIn',
    input: z.object({ invitationId: idSchema }),
    output: emptySchema,
  }),
};
