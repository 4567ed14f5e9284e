import { z } from 'zod';
import { ROLES } from '@persiana/domain/access/permissions';
import { businessSchema } from './business';
import { defineEndpoint } from './core/endpoint';
import { emailSchema, emptySchema, idSchema, rateSchema, timestampSchema } from './core/fields';

const sessionBranchSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  posNumber: z.int().describe("The branch's own point of sale, or else the business's"),
  role: z.enum(ROLES).describe("The user's role at this branch"),
  isArchived: z.boolean().describe('Its history can be read, but nobody works there'),
});

const sessionSchema = z.object({
  user: z.object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    role: z.enum(ROLES),
    branchIds: z.array(idSchema),
    commissionRate: rateSchema,
  }),
  business: businessSchema.nullable().describe('Null until the business is set up'),
  branches: z.array(sessionBranchSchema),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionBranch = z.infer<typeof sessionBranchSchema>;

export const authApi = {
  requestSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code. The reply is the same for known and unknown addresses',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: emptySchema,
  }),

  verifySignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token, creating the account if it is new',
    access: 'public',
    input: z.object({
      email: emailSchema,
      code: z
        .string()
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, 'El código tiene 6 dígitos.'),
    }),
    output: sessionSchema.extend({ token: z.string() }),
  }),

  getSession: defineEndpoint({
    method: 'GET',
    path: '/auth/session',
    summary: 'The signed-in user, with their business and branches',
    access: 'signedIn',
    input: emptySchema,
    output: sessionSchema,
    topics: ['business', 'team'],
  }),

  listSessions: defineEndpoint({
    method: 'GET',
    path: '/auth/sessions',
    summary: 'The devices where the user is signed in',
    access: 'member',
    input: emptySchema,
    output: z.object({
      items: z.array(
        z.object({
          id: idSchema,
          device: z.string(),
          createdAt: timestampSchema,
          isCurrent: z.boolean(),
        }),
      ),
    }),
    topics: ['team'],
  }),

  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions/:sessionId',
    summary: "End one of the user's own sign-ins",
    access: 'member',
    input: z.object({ sessionId: idSchema }),
    output: emptySchema,
  }),

  signOutUser: defineEndpoint({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Revoke the token of this request',
    access: 'signedIn',
    input: emptySchema,
    output: emptySchema,
  }),
};
