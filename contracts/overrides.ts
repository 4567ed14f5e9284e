import { z } from 'zod';
import { OVERRIDE_ACTIONS } from '@persiana/domain/overrides/overrideActions';
import { defineEndpoint } from './core/endpoint';
import { createOptionalTextSchema, emptySchema, idSchema } from './core/fields';

export const PIN_LENGTH = 6;

const pinSchema = z.string().regex(/^\d{6}$/, `El PIN tiene ${PIN_LENGTH} números.`);

function isPredictablePin(pin: string): boolean {
  return new Set(pin).size === 1 || '0123456789 9876543210'.includes(pin);
}

export const overrideIdSchema = idSchema
  .nullable()
  .default(null)
  .describe("The result of a manager's authorization. A manager needs none");

const managerSchema = z.object({ id: idSchema, name: z.string(), hasPin: z.boolean() });

export type Manager = z.infer<typeof managerSchema>;

// No endpoint that takes a PIN has a commandId, because a command's input is stored as a fast hash.
export const overridesApi = {
  listManagers: defineEndpoint({
    method: 'GET',
    path: '/overrides/managers',
    summary: "Who can authorize at a branch, or at any of the user's branches",
    access: 'sales.create',
    input: z.object({ branchId: idSchema.optional() }),
    output: z.object({ managers: z.array(managerSchema) }),
    topics: ['team'],
  }),

  grantOverride: defineEndpoint({
    method: 'POST',
    path: '/overrides',
    summary: "Exchange a manager's PIN for an authorization that one command can use",
    access: 'sales.create',
    input: z.object({
      branchId: idSchema,
      managerId: idSchema,
      pin: pinSchema,
      actions: z.array(z.enum(OVERRIDE_ACTIONS)).min(1).max(OVERRIDE_ACTIONS.length),
      detail: createOptionalTextSchema(500).describe('What the manager was shown'),
    }),
    output: z.object({ overrideId: idSchema }),
  }),

  setPin: defineEndpoint({
    method: 'PUT',
    path: '/overrides/pin',
    summary: "Set or replace the user's own PIN",
    access: 'sales.override',
    input: z
      .object({
        pin: pinSchema.refine(
          (pin) => !isPredictablePin(pin),
          'Elegí un PIN sin números iguales ni en escalera.',
        ),
        repeatedPin: pinSchema,
      })
      .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
        path: ['repeatedPin'],
        message: 'Los dos PIN no coinciden.',
      }),
    output: emptySchema,
  }),

  resetPin: defineEndpoint({
    method: 'DELETE',
    path: '/overrides/managers/:managerId/pin',
    summary: "Remove a manager's PIN, so that it stops working until they set another",
    access: 'team.manage',
    input: z.object({ managerId: idSchema }),
    output: emptySchema,
  }),
};
