import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import { emptySchema } from './core/fields';

export const dataExportApi = {
  createExportLink: defineEndpoint({
    method: 'POST',
    path: '/business/export-links',
    summary: "A link, valid once and for one minute, that downloads all of the business's data",
    access: 'business.manage',
    input: emptySchema,
    output: z.object({ path: z.string() }),
  }),
};
