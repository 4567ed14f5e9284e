export const AUDIT_ACTION_LABELS = {
  create: 'Alta',
  update: 'Cambio',
  delete: 'Baja',
  override: 'Autorización',
};
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

export const AUDIT_ENTITY_LABELS = {
  branch: 'Sucursal',
  business: 'Comercio',
  document: 'Comprobante',
  price: 'Precio',
  register: 'Caja',
  sale: 'Venta',
  stockLot: 'Stock',
  user: 'Usuario',
};
export type AuditEntity = keyof typeof AUDIT_ENTITY_LABELS;
