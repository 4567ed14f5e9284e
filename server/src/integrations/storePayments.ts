export type StorePayments = object;
