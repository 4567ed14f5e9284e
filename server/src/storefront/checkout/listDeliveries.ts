import { sortBy } from 'es-toolkit';
import { PICKUP, type OrderDelivery } from '@persiana/domain/orders/order';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { findOwnShippingCost } from '@persiana/domain/store/shippingZones';
import { describeParcel } from '../../integrations/shippingCarrier';
import { attemptServiceCall } from '../../modules/orders';
import type { Storefront } from '../storefront';
import { findPickupRefusal, findShippingRefusal } from './branchStock';
import type { CheckoutDetails } from './checkoutForm';
import type { ShopperCart } from './priceStoredCart';

export function getDeliveryKey({ method, service }: OrderDelivery): string {
  return service ? `${method}:${service.id}` : method;
}

/** Null when the carrier should have answered and did not. */
async function quoteCarrier(
  { scope, config, branch }: Storefront,
  cart: ShopperCart,
  postalCode: string,
) {
  if (!config.offersCarrier) return [];
  const parcel = describeParcel(branch.address, postalCode, cart.lines);
  const quote = await attemptServiceCall(scope, 'shipping', (carrier) =>
    carrier.quoteShipment(parcel),
  );
  return quote?.services ?? null;
}

/** The ways to get this cart to the shopper, cheapest first. Refuses a postal code that has none. */
export async function listDeliveries(
  storefront: Storefront,
  cart: ShopperCart,
  details: CheckoutDetails,
): Promise<[OrderDelivery, ...OrderDelivery[]]> {
  if (details.deliveryKind === 'pickup') {
    const refusal = findPickupRefusal(details.pickupBranchId, cart.items);
    if (refusal) throw new RuleViolation('no_pickup', refusal, 'deliveryKind');
    return [PICKUP];
  }
  const shippingRefusal = findShippingRefusal(storefront, cart.items);
  if (shippingRefusal) throw new RuleViolation('pickup_only', shippingRefusal, 'deliveryKind');
  const { ownShipping } = storefront.config;
  const { postalCode } = details;
  const destination = { address: `${details.street}, ${details.city}`, postalCode };

  const services = await quoteCarrier(storefront, cart, postalCode);
  const deliveries = (services ?? []).map(({ cost, ...service }): OrderDelivery => ({
    ...destination,
    method: 'carrier',
    cost,
    service,
  }));
  const ownCost = ownShipping.isEnabled
    ? findOwnShippingCost(ownShipping, postalCode, cart.total)
    : null;
  if (ownCost !== null)
    deliveries.push({ ...destination, method: 'own', cost: ownCost, service: null });

  const [cheapest, ...others] = sortBy(deliveries, ['cost']);
  if (cheapest) return [cheapest, ...others];
  const message = services
    ? `Todavía no hacemos envíos al código postal ${postalCode}.`
    : 'No pudimos cotizar el envío. Probá de nuevo en un momento.';
  throw new RuleViolation('no_shipping', message, 'postalCode');
}
