export const ENTRY_KINDS = ['expense', 'income'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = { expense: 'Gasto', income: 'Ingreso' };

export const ENTRY_METHODS = ['cash', 'transfer', 'terminal'] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

export const CATEGORIES_BY_KIND = {
  expense: [
    'suppliers',
    'rent',
    'wages',
    'utilities',
    'taxes',
    'freight',
    'maintenance',
    'advertising',
    'bankFees',
    'ownerWithdrawal',
    'otherExpense',
  ],
  income: ['ownerContribution', 'loan', 'reimbursement', 'otherIncome'],
} as const;

export const ENTRY_CATEGORIES = [
  ...CATEGORIES_BY_KIND.expense,
  ...CATEGORIES_BY_KIND.income,
] as const;
export type EntryCategory = (typeof ENTRY_CATEGORIES)[number];

export const ENTRY_CATEGORY_LABELS: Record<EntryCategory, string> = {
  suppliers: 'Proveedores',
  rent: 'Alquiler',
  wages: 'Sueldos y comisiones',
  utilities: 'Servicios',
  taxes: 'Impuestos',
  freight: 'Fletes',
  maintenance: 'Insumos y mantenimiento',
  advertising: 'Publicidad',
  bankFees: 'Gastos bancarios',
  ownerWithdrawal: 'Retiros de socios',
  otherExpense: 'Otros gastos',
  ownerContribution: 'Aportes de socios',
  loan: 'Préstamos',
  reimbursement: 'Reintegros',
  otherIncome: 'Otros ingresos',
};

export function isCategoryOfKind(category: EntryCategory, kind: EntryKind): boolean {
  return CATEGORIES_BY_KIND[kind].some((candidate) => candidate === category);
}

export function getSignedAmount({ kind, amount }: { kind: EntryKind; amount: number }): number {
  return kind === 'income' ? amount : -amount;
}
