/** The cart lives in a cookie. It names variants and quantities only: the server prices it. */
import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { createTextSchema, idSchema } from '@persiana/contracts/core/fields';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { MAX_LINE_QUANTITY } from '../catalog';
import type { Storefront } from '../storefront';

/** Keeps the cookie under the 4 kB that browsers allow. */
export const MAX_CART_LINE_COUNT = 60;

const COOKIE_NAME = 'cart';
const COOKIE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const cartSchema = z.object({
  /** New after every change. One cart id places at most one order. */
  id: idSchema.nullable(),
  quantities: z
    .record(idSchema, z.int().min(1).max(MAX_LINE_QUANTITY))
    .refine((quantities) => Object.keys(quantities).length <= MAX_CART_LINE_COUNT),
  /** The id proves that the code went through the rate-limited form. */
  coupon: z.object({ id: idSchema, code: createTextSchema(60) }).nullable(),
});

export type StoredCart = z.infer<typeof cartSchema>;

export const EMPTY_CART: StoredCart = { id: null, quantities: {}, coupon: null };

export function readCart(request: Request): StoredCart {
  const stored: unknown = request.cookies[COOKIE_NAME] ?? EMPTY_CART;
  return cartSchema.safeParse(stored).data ?? EMPTY_CART;
}

export function writeCart(response: Response, { basePath, baseUrl }: Storefront, cart: StoredCart) {
  response.cookie(
    COOKIE_NAME,
    { ...cart, id: randomUUID() },
    {
      path: basePath || '/',
      maxAge: COOKIE_LIFETIME_MS,
      httpOnly: true,
      sameSite: 'lax',
      secure: baseUrl.startsWith('https:'),
    },
  );
}

export function countCartItems({ quantities }: StoredCart): number {
  return sumBy(Object.values(quantities), (quantity) => Math.ceil(quantity / ONE_UNIT));
}
