export type ShippingCarrier = object;
