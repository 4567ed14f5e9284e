/** What the profitability report lists besides products, on screen and in its export. */
export const PROFIT_LINE_LABELS = {
  custom: 'Varios',
  creditNote: 'Notas de crédito',
  debitNote: 'Notas de débito',
  exchangePayout: 'Pagado en cambios rechazados',
} as const;

export type ProfitLineKind = keyof typeof PROFIT_LINE_LABELS;
