export const refundsApi = {};
