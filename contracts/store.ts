export const storeApi = {};
