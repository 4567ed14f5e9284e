import type { TransitionTable } from '../transitions';

/** A typed price, or a rule that a till could not check offline. The sale stands; a manager is told. */
const BREACH_LABELS = {
  insufficient_stock: 'Faltó stock',
  credit_limit: 'Límite de crédito superado',
  coupon_refused: 'Cupón no vigente',
  price_changed: 'Precio desactualizado',

  surcharge_changed: 'Recargo desactualizado',
  rounding_changed: 'Redondeo desactualizado',
  custom_line: 'Producto sin cargar',
  unsellable_line: 'Producto modificado',
  quote_unavailable: 'Presupuesto no vigente',
};

/** What being offline cannot explain. The sale is held, with no invoice, until a manager decides. */
const HOLD_LABELS = {
  unknown_price: 'Precio que nunca rigió',
  unknown_total: 'Total que no coincide',
  unknown_surcharge: 'Recargo sin plan',
  override_required: 'Sin autorización',
  outside_shift: 'Fuera del turno',
  access_revoked: 'Usuario sin acceso',
  return_refused: 'Cambio sin devolución',
};

export const FINDING_LABELS = { ...BREACH_LABELS, ...HOLD_LABELS };
export type FindingKind = keyof typeof FINDING_LABELS;
export const FINDING_KINDS = Object.keys(FINDING_LABELS) as FindingKind[];

export interface Finding {
  kind: FindingKind;
  message: string;
}

export function requiresHold(findings: readonly Finding[]): boolean {
  return findings.some(({ kind }) => kind in HOLD_LABELS);
}

export const REVIEW_STATUSES = ['open', 'held', 'accepted', 'reversed'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, string> = {
  open: 'Para revisar',
  held: 'Retenida',
  accepted: 'Aceptada',
  reversed: 'Anulada',
};

export const REVIEW_TRANSITIONS: TransitionTable<ReviewStatus> = {
  open: ['accepted'],
  held: ['accepted', 'reversed'],
  accepted: [],
  reversed: [],
};
