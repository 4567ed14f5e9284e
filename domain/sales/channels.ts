export const SALE_CHANNELS = ['pos', 'web', 'messaging', 'b2b'] as const;
export type SaleChannel = (typeof SALE_CHANNELS)[number];

export const SALE_CHANNEL_LABELS: Record<SaleChannel, string> = {
  pos: 'Mostrador',
  web: 'Tienda online',
  messaging: 'Mensajes',
  b2b: 'Mayorista',
};
