import { omit } from 'es-toolkit';
import { Router, type Request } from 'express';
import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '@persiana/contracts/core/fields';
import { parseFixedPoint } from '@persiana/domain/numbers/fixedPoint';
import { QUANTITY_SCALE, type Quantity } from '@persiana/domain/numbers/quantity';
import { assertCouponIsUsable } from '@persiana/domain/promotions/coupons';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { findCoupon } from '../../modules/promotions';
import { MAX_LINE_QUANTITY } from '../catalog';
import {
  countCartItems,
  MAX_CART_LINE_COUNT,
  readCart,
  writeCart,
  type StoredCart,
} from '../checkout/cartCookie';
import { canCheckOut, priceStoredCart } from '../checkout/priceStoredCart';
import { PATHS } from '../paths';
import type { Storefront } from '../storefront';
import { renderCartPage } from '../views/cartPage';
import { BLANK_FORM } from '../views/formFields';
import {
  limitShopper,
  parseForm,
  readFieldErrors,
  readFormValues,
  redirectTo,
  type PageResponse,
} from './pageRequest';

const COUPON_LIMIT = { name: 'storeCoupon', maxAttempts: 20, windowSeconds: 600 };

const lineSchema = z.object({
  variantId: idSchema,
  quantity: z
    .string()
    // A number input sends a decimal point, which here never groups thousands.
    .transform((text) => parseFixedPoint(text.replace('.', ','), QUANTITY_SCALE))
    .pipe(z.int('Escribí una cantidad válida.').min(0).max(MAX_LINE_QUANTITY)),
  /** A page of this store to go back to. A second slash would lead to another host. */
  returnPath: z
    .string()
    .regex(/^\/(?![/\\])[!-~]*$/)
    .catch(PATHS.cart),
});

const couponSchema = z.object({ couponCode: createOptionalTextSchema(60) });

function setQuantity(cart: StoredCart, variantId: string, quantity: Quantity): StoredCart {
  if (quantity === 0) return { ...cart, quantities: omit(cart.quantities, [variantId]) };
  const quantities = { ...cart.quantities, [variantId]: Math.min(quantity, MAX_LINE_QUANTITY) };
  if (Object.keys(quantities).length > MAX_CART_LINE_COUNT) {
    throw new RuleViolation(
      'cart_full',
      `El carrito admite hasta ${MAX_CART_LINE_COUNT} productos distintos.`,
    );
  }
  return { ...cart, quantities };
}

async function showCart(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const stored = readCart(request);
  const cart = await priceStoredCart(storefront, stored);
  const hasLostItems = cart.lines.length < Object.keys(stored.quantities).length;
  if (hasLostItems) {
    const quantities = Object.fromEntries(
      cart.lines.map((line) => [line.variantId, line.quantity]),
    );
    writeCart(response, storefront, { ...stored, quantities });
    response.locals.cartItemCount = countCartItems({ ...stored, quantities });
  }
  response.send(renderCartPage(response.locals, { cart, hasLostItems, couponForm: BLANK_FORM }));
}

async function addToCart(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const { variantId, quantity, returnPath } = parseForm(lineSchema, readFormValues(request));
  const previous = readCart(request);
  const stored = setQuantity(previous, variantId, (previous.quantities[variantId] ?? 0) + quantity);
  const cart = await priceStoredCart(storefront, stored);
  if (!cart.lines.some((line) => line.variantId === variantId)) {
    throw new RuleViolation('not_offered', 'Este producto no está a la venta en esa cantidad.');
  }
  writeCart(response, storefront, stored);
  redirectTo(response, canCheckOut(cart) ? returnPath : PATHS.cart);
}

function changeQuantity(request: Request, response: PageResponse): void {
  const { variantId, quantity } = parseForm(lineSchema, readFormValues(request));
  writeCart(
    response,
    response.locals.storefront,
    setQuantity(readCart(request), variantId, quantity),
  );
  redirectTo(response, `${PATHS.cart}#${variantId}`);
}

async function checkCoupon(request: Request, storefront: Storefront, code: string) {
  await limitShopper(request, storefront, COUPON_LIMIT);
  const coupon = await findCoupon(storefront.scope, code);
  assertCouponIsUsable(coupon, { soldAt: new Date() });
  return { id: coupon.id, code: coupon.code };
}

/** A blank code removes the coupon. */
async function changeCoupon(request: Request, response: PageResponse): Promise<void> {
  const { storefront } = response.locals;
  const stored = readCart(request);
  const values = readFormValues(request);
  try {
    const { couponCode } = parseForm(couponSchema, values);
    const coupon = couponCode ? await checkCoupon(request, storefront, couponCode) : null;
    writeCart(response, storefront, { ...stored, coupon });
    redirectTo(response, `${PATHS.cart}#resumen`);
  } catch (error) {
    const couponForm = { values, errors: readFieldErrors(error) };
    const cart = await priceStoredCart(storefront, stored);
    response.status(422).send(renderCartPage(response.locals, { cart, couponForm }));
  }
}

export function createCartRouter(): Router {
  return Router()
    .get(PATHS.cart, showCart)
    .post(PATHS.cartAddition, addToCart)
    .post(PATHS.cartQuantity, changeQuantity)
    .post(PATHS.cartCoupon, changeCoupon);
}
