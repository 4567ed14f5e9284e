export const DEBT_AGES = ['current', 'days30', 'days60', 'days90', 'over90'] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

/** The first day past due of each age after `current`. */
export const DEBT_AGE_THRESHOLDS = [1, 31, 61, 91];
