export const documents = {
  status: {
    pending: 'Pendiente de autorización',
    authorized: 'Autorizada',
    rejected: 'Rechazada',
    voided: 'Anulada',
    na: 'Emitido',
  },
  number: 'Número',
  cae: 'CAE',
  caeDueDate: 'Vencimiento del CAE',
} as const;
