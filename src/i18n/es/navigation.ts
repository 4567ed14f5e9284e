export const navigation = {
  menu: 'Menú',
  changeBranch: 'Cambiar de sucursal',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutBody:
    'Para volver a entrar vas a necesitar conexión y un código nuevo. Las ventas sin sincronizar quedan guardadas en este equipo.',
  groups: {
    counter: 'Mostrador',
    goods: 'Mercadería',
    customers: 'Clientes y canales',
    management: 'Administración',
  },
  items: {
    home: 'Inicio',
    sell: 'Vender',
    orders: 'Pedidos',
    products: 'Productos',
    more: 'Más',
    register: 'Caja',
  },
} as const;
