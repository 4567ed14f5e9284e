/** Everything that the store editor sets. A store has one as its draft and one as published. */
import { z } from 'zod';
import { isValidBankAccount } from '@persiana/domain/store/bankAccount';
import { normalizePostalCode } from '@persiana/domain/store/shippingZones';
import {
  allowBlank,
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
} from './core/fields';
import { phoneSchema } from './customers';

export const MAX_SECTION_COUNT = 12;
export const MAX_ZONE_COUNT = 30;
const MAX_PICKUP_BRANCH_COUNT = 30;
export const GRID_SIZES = [4, 8, 12, 24] as const;

const colorSchema = z
  .string()
  .overwrite((text) => text.trim().toUpperCase().replace(/^#?/, '#'))
  .regex(/^#[0-9A-F]{6}$/, 'Escribí el color como #1565B0.');

export const postalCodeSchema = z
  .string()
  .overwrite(normalizePostalCode)
  .regex(/^[1-9]\d{3}$/, 'El código postal tiene 4 números, como 2000.');

export const sectionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('banner'),
    title: createTextSchema(80),
    subtitle: createOptionalTextSchema(200),
    imageId: idSchema.nullable(),
    buttonLabel: createOptionalTextSchema(30),
    categoryId: idSchema.nullable().describe('Where the button leads. Null is every product'),
  }),
  z.object({
    type: z.literal('productGrid'),
    title: createTextSchema(80),
    categoryId: idSchema.nullable(),
    sortOrder: z.enum(['newest', 'name']),
    productCount: z
      .int()
      .min(1)
      .max(Math.max(...GRID_SIZES)),
  }),
  z.object({ type: z.literal('text'), title: createTextSchema(80), body: createTextSchema(2000) }),
]);

const zoneSchema = z
  .object({
    firstPostalCode: postalCodeSchema,
    lastPostalCode: postalCodeSchema,
    cost: amountSchema,
  })
  .refine((zone) => zone.firstPostalCode <= zone.lastPostalCode, {
    path: ['lastPostalCode'],
    message: 'No puede ser menor que el primero.',
  });

const transferSchema = z
  .object({
    isEnabled: z.boolean(),
    account: allowBlank(
      z
        .string()
        .overwrite((text) => text.replace(/\s/g, ''))
        .refine(
          isValidBankAccount,
          'Revisalo: un CBU tiene 22 dígitos y un alias, de 6 a 20 letras.',
        ),
    ),
    holder: createOptionalTextSchema(120),
  })
  .refine(({ isEnabled, account }) => !isEnabled || account, {
    path: ['account'],
    message: 'Escribí el CBU o el alias donde te transfieren.',
  });

const ownShippingSchema = z
  .object({
    isEnabled: z.boolean(),
    zones: z.array(zoneSchema).max(MAX_ZONE_COUNT),
    freeThreshold: amountSchema.nullable(),
  })
  .refine(({ isEnabled, zones }) => !isEnabled || zones.length > 0, {
    path: ['isEnabled'],
    message: 'Agregá al menos una zona de envío.',
  });

export const storeConfigSchema = z.object({
  name: createTextSchema(120),
  slug: z
    .string()
    .trim()
    .toLowerCase()
    .min(3)
    .max(60)
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Usá solo letras sin tilde, números y guiones.'),
  description: createOptionalTextSchema(160),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  logoImageId: idSchema.nullable(),
  brandColor: colorSchema,
  backgroundColor: colorSchema,
  sections: z.array(sectionSchema).max(MAX_SECTION_COUNT),
  branchId: idSchema.describe('The branch that ships orders'),
  transfer: transferSchema,
  acceptsPaymentOnPickup: z.boolean(),
  acceptsOnlinePayment: z.boolean(),
  pickupBranchIds: z.array(idSchema).max(MAX_PICKUP_BRANCH_COUNT),
  ownShipping: ownShippingSchema,
  offersCarrier: z.boolean(),
});

export type StoreConfig = z.output<typeof storeConfigSchema>;
export type StoreConfigInput = z.input<typeof storeConfigSchema>;
export type StoreSection = z.output<typeof sectionSchema>;
