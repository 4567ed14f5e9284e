import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import { emptySchema } from './core/fields';

export const CONNECTION_ROLES = ['tax', 'terminal', 'payments', 'shipping', 'messaging'] as const;
export type ConnectionRole = (typeof CONNECTION_ROLES)[number];

export const CONNECTION_ROLE_LABELS: Record<ConnectionRole, string> = {
  tax: 'Facturación electrónica (ARCA)',
  terminal: 'Terminal de tarjetas',
  payments: 'Pagos de la tienda',
  shipping: 'Envíos',
  messaging: 'Mensajería',
};

const roleSchema = z.object({ role: z.enum(CONNECTION_ROLES) });

const connectionSchema = roleSchema.extend({
  status: z.enum(['connected', 'needsCredential', 'noGateway']),
  hasCredential: z.boolean(),
});

export type Connection = z.infer<typeof connectionSchema>;

export const connectionsApi = {
  listConnections: defineEndpoint({
    method: 'GET',
    path: '/connections',
    summary:
      'Whether the business is connected to each outside service. Credentials are never returned',
    access: 'business.manage',
    input: emptySchema,
    output: z.object({ items: z.array(connectionSchema) }),
    topics: ['business'],
  }),

  saveCredential: defineEndpoint({
    method: 'PUT',
    path: '/connections/:role/credential',
    summary: "Store the business's credential for an outside service, encrypted",
    access: 'business.manage',
    input: roleSchema.extend({
      credential: z
        .string()
        .trim()
        .min(16)
        .max(2000)
        .regex(/^[!-~]*$/, 'La credencial no lleva espacios ni acentos. Copiala de nuevo.'),
    }),
    output: emptySchema,
  }),

  removeCredential: defineEndpoint({
    method: 'DELETE',
    path: '/connections/:role/credential',
    summary: "Delete the business's credential for an outside service",
    access: 'business.manage',
    input: roleSchema,
    output: emptySchema,
  }),
};
