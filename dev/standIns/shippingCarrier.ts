import type {
  ShipmentRequest,
  ShippingCarrier,
} from '@persiana/server/integrations/shippingCarrier';
import type { RecordStore } from './recordStore';
import type { StandInSwitch } from './standIn';

const SERVICES = [
  { id: 'standard', name: 'Correo estándar (3 a 6 días)', baseCost: 590_000 },
  { id: 'express', name: 'Correo expreso (1 a 2 días)', baseCost: 940_000 },
];
const COST_PER_REGION = 30_000;

export interface Shipment extends ShipmentRequest {
  trackingCode: string;
  isDelivered: boolean;
}

export interface ShippingCarrierStandIn extends ShippingCarrier {
  listShipments(): Promise<Shipment[]>;
  markDelivered(trackingCode: string): Promise<void>;
}

export function createShippingCarrierStandIn(
  control: StandInSwitch,
  store: RecordStore<Shipment>,
): ShippingCarrierStandIn {
  return {
    quoteShipment: ({ postalCode }) =>
      control.runQuery(() => ({
        services: SERVICES.map(({ baseCost, ...service }) => ({
          ...service,
          cost: baseCost + Number(postalCode[0]) * COST_PER_REGION,
        })),
      })),
    createShipment: (request) =>
      control.runCommand(async () => {
        const trackingCode = `CP${request.orderId.slice(-9).toUpperCase()}AR`;
        await store.insert(trackingCode, { ...request, trackingCode, isDelivered: false });
        return { trackingCode };
      }),
    trackShipment: ({ trackingCode }) =>
      control.runQuery(async () => {
        const isDelivered = (await store.get(trackingCode))?.isDelivered ?? false;
        return { isDelivered, description: isDelivered ? 'Entregado' : 'En tránsito' };
      }),
    listShipments: store.list,
    async markDelivered(trackingCode) {
      const shipment = await store.get(trackingCode);
      if (shipment) await store.update(trackingCode, { ...shipment, isDelivered: true });
    },
  };
}
