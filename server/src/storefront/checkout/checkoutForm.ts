import { compact } from 'es-toolkit';
import { z } from 'zod';
import {
  allowBlank,
  createOptionalTextSchema,
  createTextSchema,
  cuitSchema,
  emailSchema,
} from '@persiana/contracts/core/fields';
import { dniSchema, phoneSchema } from '@persiana/contracts/customers';
import { postalCodeSchema, type StoreConfig } from '@persiana/contracts/storeConfig';
import { BUYER_VAT_CONDITIONS } from '@persiana/domain/tax/vatCondition';
import type { Scope } from '../../db/scope';
import { connectIntegration } from '../../modules/connections';
import { offersPaymentOnPickup } from '../storefront';

export type StorePaymentOption = 'online' | 'transfer' | 'onDelivery';
type DeliveryKind = 'pickup' | 'shipping';

export interface CheckoutOptions {
  paymentOptions: StorePaymentOption[];
  deliveryKinds: DeliveryKind[];
  pickupBranchIds: string[];
}

/** What the store has switched on, less what needs a service that is not connected. */
export async function getCheckoutOptions(
  scope: Scope,
  config: StoreConfig,
): Promise<CheckoutOptions> {
  const hasOnlinePayment =
    config.acceptsOnlinePayment && (await connectIntegration(scope, 'payments'));
  const hasCarrier = config.offersCarrier && (await connectIntegration(scope, 'shipping'));
  return {
    paymentOptions: compact([
      hasOnlinePayment && 'online',
      config.transfer.isEnabled && 'transfer',
      offersPaymentOnPickup(config) && 'onDelivery',
    ] as const),
    deliveryKinds: compact([
      config.pickupBranchIds.length > 0 && 'pickup',
      (config.ownShipping.isEnabled || hasCarrier) && 'shipping',
    ] as const),
    pickupBranchIds: config.pickupBranchIds,
  };
}

const DELIVERY_MESSAGE = 'Elegí cómo querés recibir tu compra.';

const shopperSchema = z
  .object({
    name: createTextSchema(120),
    email: emailSchema,
    phone: createTextSchema(30).pipe(phoneSchema),
    dni: allowBlank(dniSchema),
    cuit: allowBlank(cuitSchema),
    vatCondition: z.enum(BUYER_VAT_CONDITIONS).default('FinalConsumer'),
    hasOptedIn: z.stringbool().default(false),
    note: createOptionalTextSchema(500),
  })
  .refine(({ vatCondition, cuit }) => vatCondition === 'FinalConsumer' || cuit, {
    path: ['cuit'],
    message: 'Escribí el CUIT para esta condición frente al IVA.',
  });

const shippingSchema = z.object({
  deliveryKind: z.literal('shipping'),
  street: createTextSchema(120),
  city: createTextSchema(70),
  postalCode: postalCodeSchema,
});

/** The form asks for the branch only when there is more than one. */
function createPickupSchema(branchIds: string[]) {
  const [onlyBranchId] = branchIds.length === 1 ? branchIds : [];
  return z.object({
    deliveryKind: z.literal('pickup'),
    pickupBranchId: z.enum(branchIds, 'Elegí en qué local retirás.').prefault(onlyBranchId ?? ''),
  });
}

export function createCheckoutSchema({
  paymentOptions,
  deliveryKinds,
  pickupBranchIds,
}: CheckoutOptions) {
  const destinationSchema = z.discriminatedUnion(
    'deliveryKind',
    [createPickupSchema(pickupBranchIds), shippingSchema],
    DELIVERY_MESSAGE,
  );
  const choiceSchema = z
    .object({
      deliveryKind: z.enum(deliveryKinds, DELIVERY_MESSAGE),
      paymentOption: z.enum(paymentOptions, 'Elegí cómo querés pagar.'),
    })
    .refine(
      ({ deliveryKind, paymentOption }) =>
        paymentOption !== 'onDelivery' || deliveryKind === 'pickup',
      {
        path: ['paymentOption'],
        message: 'Para un envío, elegí otra forma de pago.',
      },
    );
  return shopperSchema.and(destinationSchema).and(choiceSchema);
}

export type CheckoutDetails = z.infer<ReturnType<typeof createCheckoutSchema>>;
