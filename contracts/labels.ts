import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import { idSchema, thousandthsSchema } from './core/fields';
import { printoutSchema } from './documentSchemas';
import { productSelectionSchema } from './productSchemas';

export const MAX_LABEL_COUNT = 1000;

export const LABEL_FORMATS = ['shelf', 'barcodeSheet', 'barcodeRoll'] as const;
export type LabelFormat = (typeof LABEL_FORMATS)[number];

const labelVariantSchema = z.object({
  id: idSchema,
  name: z.string(),
  barcode: z.string().nullable(),
  available: thousandthsSchema,
});

export type LabelVariant = z.infer<typeof labelVariantSchema>;

export const labelsApi = {
  listLabelVariants: defineEndpoint({
    method: 'POST',
    path: '/labels/variants',
    summary: 'The first 1,000 variants of a selection of products, or of a bulk price change',
    access: 'products.view',
    input: productSelectionSchema.extend({ branchId: idSchema, repricingId: idSchema.nullish() }),
    output: z.object({ items: z.array(labelVariantSchema), isTruncated: z.boolean() }),
  }),

  generateBarcodes: defineEndpoint({
    method: 'POST',
    path: '/labels/barcodes',
    summary: 'Give an in-store EAN-13 to each of these variants that has no barcode',
    access: 'products.edit',
    input: z.object({ variantIds: z.array(idSchema).min(1).max(MAX_LABEL_COUNT) }),
    output: z.object({ barcodes: z.record(idSchema, z.string()).describe('By variant id') }),
  }),

  renderLabels: defineEndpoint({
    method: 'POST',
    path: '/labels',
    summary: 'A printable page of shelf or barcode labels',
    access: 'products.view',
    input: z.object({
      format: z.enum(LABEL_FORMATS),
      priceListId: idSchema.nullable().default(null),
      showsPrice: z.boolean().default(true).describe('A shelf label always shows its price'),
      items: z
        .array(z.object({ variantId: idSchema, copyCount: z.int().min(1) }))
        .min(1)
        .refine(
          (items) => sumBy(items, (item) => item.copyCount) <= MAX_LABEL_COUNT,
          'Se imprimen hasta 1.000 etiquetas por vez.',
        ),
    }),
    output: printoutSchema,
    timeoutMs: 60_000,
  }),
};
