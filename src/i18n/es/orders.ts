export const orders = {
  title: 'Pedidos',
  empty: {
    title: 'Todavía no hay pedidos',
    body: 'Acá llegan los pedidos de tu tienda online y de tus mensajes.',
  },
} as const;
