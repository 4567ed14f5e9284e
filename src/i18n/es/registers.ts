export const registers = {
  title: 'Caja',
  open: {
    title: 'Abrí tu caja',
    body: 'Contá el efectivo con el que empezás el turno.',
    openingFloat: 'Efectivo inicial',
    submit: 'Abrir caja',
  },
  openedAt: 'Abierta el',
  expectedCash: 'Efectivo esperado',
  sell: 'Ir a vender',
} as const;
