export const sales = {
  title: 'Venta',
  total: 'Total',
  change: 'Vuelto',
  lines: 'Productos',
  invoice: 'Comprobante',
  share: 'Compartir ticket',
  newSale: 'Nueva venta',
} as const;
