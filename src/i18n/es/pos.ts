export const pos = {
  title: 'Vender',
  search: 'Buscá o escaneá un producto',
  notFound: 'No hay ningún producto con «{{text}}».',
  stock: 'Stock: {{quantity}}',
  cart: 'Venta actual',
  emptyCart: 'Buscá o escaneá un producto para agregarlo.',
  total: 'Total',
  charge: 'Cobrar',
  payment: {
    title: 'Cobrar en efectivo',
    tendered: 'Paga con',
    tenderedHint: 'Dejalo vacío si paga justo.',
    change: 'Vuelto',
    confirm: 'Confirmar venta',
  },
} as const;
