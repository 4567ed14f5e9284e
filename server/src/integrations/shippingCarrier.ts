/** The store's carrier. Amounts are centavos and quantities are thousandths. */
import { pick, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { amountSchema, createTextSchema } from '@persiana/contracts/core/fields';
import type { OrderContact, OrderLine } from '@persiana/domain/orders/order';
import type { GatewayCall } from './gateway';

const quoteSchema = z.object({
  services: z
    .array(z.object({ id: createTextSchema(60), name: createTextSchema(120), cost: amountSchema }))
    .max(20),
});
const shipmentSchema = z.object({ trackingCode: createTextSchema(60) });
const progressSchema = z.object({ description: createTextSchema(200), isDelivered: z.boolean() });

export interface Parcel {
  originAddress: string;
  postalCode: string;
  declaredValue: number;
  items: Pick<OrderLine, 'name' | 'unit' | 'quantity'>[];
}

export interface ShipmentRequest extends Parcel {
  orderId: string;
  serviceId: string;
  recipient: OrderContact & { address: string };
}

/** A call that gets no answer throws. */
export interface ShippingCarrier {
  quoteShipment(parcel: Parcel): Promise<z.infer<typeof quoteSchema>>;
  /** A repeat for the same `orderId` returns the first shipment. */
  createShipment(request: ShipmentRequest): Promise<z.infer<typeof shipmentSchema>>;
  trackShipment(key: { trackingCode: string }): Promise<z.infer<typeof progressSchema>>;
}

export function describeParcel(
  originAddress: string,
  postalCode: string,
  lines: readonly OrderLine[],
): Parcel {
  return {
    originAddress,
    postalCode,
    declaredValue: sumBy(lines, (line) => line.total),
    items: lines.map((line) => pick(line, ['name', 'unit', 'quantity'])),
  };
}

export function createShippingCarrierClient(call: GatewayCall): ShippingCarrier {
  return {
    quoteShipment: (parcel) => call('quoteShipment', parcel, quoteSchema),
    createShipment: (request) => call('createShipment', request, shipmentSchema),
    trackShipment: (key) => call('trackShipment', key, progressSchema),
  };
}
