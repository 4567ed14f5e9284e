export const documents = {
  status: {
    pending: 'Pendiente de autorización',
    authorized: 'Autorizada',
    rejected: 'Rechazada',
    voided: 'Anulada',
    na: 'Emitido',
  },
  lookup: {
    action: 'Buscar en ARCA',
    found: 'En ARCA figura {{name}} ({{condition}}).',
    unknown: 'ARCA no tiene registrado ese CUIT. Revisalo o completá los datos a mano.',
    unavailable: 'ARCA no responde. Probá de nuevo en un rato o completá los datos a mano.',
    notConnected: 'El comercio no está conectado con ARCA. Completá los datos a mano.',
    offline: 'Necesitás conexión para buscar el CUIT en ARCA. Podés completar los datos a mano.',
  },
  number: 'Número',
  cae: 'CAE',
  caeDueDate: 'Vencimiento del CAE',
} as const;
