export const promotionsApi = {};
