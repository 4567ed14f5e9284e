export const AUDIT_ACTION_LABELS = {
  create: 'Alta',
  update: 'Cambio',
  delete: 'Baja',
  override: 'Autorización',
  export: 'Descarga',
};
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
export const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_LABELS) as AuditAction[];

export const AUDIT_ENTITY_LABELS = {
  account: 'Cuenta corriente',
  affiliation: 'Afiliación',
  branch: 'Sucursal',
  brand: 'Marca',
  business: 'Comercio',
  campaign: 'Campaña',
  category: 'Categoría',
  connection: 'Conexión',
  customer: 'Cliente',
  document: 'Comprobante',
  financeEntry: 'Ingreso o gasto',
  goodsReceipt: 'Ingreso de mercadería',
  invitation: 'Invitación',
  opportunity: 'Oportunidad',
  order: 'Pedido',
  price: 'Precio',
  priceList: 'Lista de precios',
  product: 'Producto',
  promotion: 'Promoción',
  register: 'Caja',
  sale: 'Venta',
  segment: 'Segmento',
  stockCount: 'Recuento',
  stockLot: 'Stock',
  store: 'Tienda online',
  supplier: 'Proveedor',
  task: 'Tarea',
  transfer: 'Transferencia',
  user: 'Usuario',
};
export type AuditEntity = keyof typeof AUDIT_ENTITY_LABELS;
export const AUDIT_ENTITIES = Object.keys(AUDIT_ENTITY_LABELS) as AuditEntity[];

/** Their events describe every branch or other people's pay, so only administrators see them. */
export const ADMINISTRATIVE_ENTITIES: AuditEntity[] = [
  'business',
  'connection',
  'invitation',
  'store',
  'user',
];
