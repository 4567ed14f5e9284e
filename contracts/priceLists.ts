export const priceListsApi = {};
