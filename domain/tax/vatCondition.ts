export const SELLER_VAT_CONDITIONS = ['RI', 'Monotributo', 'Exento'] as const;
export type SellerVatCondition = (typeof SELLER_VAT_CONDITIONS)[number];

export const BUYER_VAT_CONDITIONS = ['FinalConsumer', ...SELLER_VAT_CONDITIONS] as const;
export type BuyerVatCondition = (typeof BUYER_VAT_CONDITIONS)[number];

export const VAT_CONDITION_LABELS: Record<BuyerVatCondition, string> = {
  FinalConsumer: 'Consumidor final',
  RI: 'Responsable inscripto',
  Monotributo: 'Monotributo',
  Exento: 'Exento',
};
