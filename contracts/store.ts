import { z } from 'zod';
import { normalizeDomain } from '@persiana/domain/store/addresses';
import { defineEndpoint } from './core/endpoint';
import { emptySchema, versionSchema } from './core/fields';
import { storeConfigSchema } from './storeConfig';

const domainSchema = z
  .string()
  .overwrite(normalizeDomain)
  .max(200)
  .regex(
    /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}$/,
    'Escribí un dominio como www.micomercio.com.ar.',
  );

const storeSchema = z.object({
  version: versionSchema,
  draft: storeConfigSchema,
  url: z.string().nullable().describe('Null while the store is not published'),
  hasUnpublishedChanges: z.boolean(),
  hasVisibleProducts: z.boolean(),
  isPaymentServiceConnected: z.boolean(),
  isCarrierConnected: z.boolean(),
  messagingCallbackUrl: z.string().nullable().describe('Where a connected service posts messages'),
  domain: z
    .object({
      name: z.string(),
      isVerified: z.boolean(),
      records: z.array(
        z.object({ type: z.enum(['TXT', 'CNAME', 'A']), name: z.string(), value: z.string() }),
      ),
    })
    .nullable(),
});

export type StoreDetail = z.infer<typeof storeSchema>;

export const storeApi = {
  getStore: defineEndpoint({
    method: 'GET',
    path: '/store',
    summary: "The store's draft, address and domain. A business with none gets a starting draft",
    access: 'store.manage',
    input: emptySchema,
    output: storeSchema,
    topics: ['store', 'catalog', 'business'],
  }),

  saveStoreDraft: defineEndpoint({
    method: 'PUT',
    path: '/store/draft',
    summary: 'Replace the draft. Shoppers see no change until it is published',
    access: 'store.manage',
    input: z.object({ version: versionSchema, draft: storeConfigSchema }),
    output: z.object({ version: versionSchema }),
  }),

  previewStore: defineEndpoint({
    method: 'GET',
    path: '/store/preview',
    summary: "The draft's home page, as the storefront renders it",
    access: 'store.manage',
    input: emptySchema,
    output: z.object({ html: z.string() }),
    topics: ['store', 'catalog'],
  }),

  publishStore: defineEndpoint({
    method: 'PUT',
    path: '/store/publication',
    summary: 'Publish the draft',
    access: 'store.manage',
    input: z.object({ version: versionSchema }),
    output: z.object({ url: z.string() }),
  }),

  unpublishStore: defineEndpoint({
    method: 'DELETE',
    path: '/store/publication',
    summary: 'Stop selling online. Tracking pages and withdrawal requests keep working',
    access: 'store.manage',
    input: emptySchema,
    output: emptySchema,
  }),

  setStoreDomain: defineEndpoint({
    method: 'PUT',
    path: '/store/domain',
    summary: 'Set the domain to verify, or remove it with null',
    access: 'store.manage',
    input: z.object({ domain: domainSchema.nullable() }),
    output: emptySchema,
  }),

  verifyStoreDomain: defineEndpoint({
    method: 'PUT',
    path: '/store/domain/verification',
    summary: "Check the domain's DNS records, and serve the store there if they are right",
    access: 'store.manage',
    input: emptySchema,
    output: emptySchema,
  }),
};
